import type { PreviewConfig } from '../preview/config';
import type { SshServer, SshServerOptions } from '../servers/sshServer';

type SshAdditions = Pick<SshServerOptions, 'environment' | 'pathDirectories'>;

export interface Stoppable {
  stop(): unknown;
}

export interface PracticeContext {
  /** Sent to the page after every service has started. */
  previewConfig: PreviewConfig;
  /** Those of all services. */
  sshAdditions: SshAdditions[];
  /** Set for the services that start after it. */
  sshServer?: SshServer;
  /** Aborted by Ctrl-C. */
  signal: AbortSignal;
  /** Lets the app and later services start without waiting for this one. */
  continueInBackground(): void;
  stopOnExit<Resource extends Stoppable>(resource: Resource): Resource;
}

/** Something that `npm run dev` starts beside the app. If it fails, the rest still starts. */
export interface PracticeService {
  name: string;
  /** What the service needs in the SSH server's sessions. */
  sshAdditions?: SshAdditions;
  /** Resolves to the lines to print, such as its address and logins. */
  start(context: PracticeContext): Promise<string[]>;
}

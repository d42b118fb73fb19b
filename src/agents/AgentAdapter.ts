import type { RemoteCommand } from '../services/connections/types';
import type { AgentMode } from './agentIds';
import type { AgentEvent } from './transcript/events';
import type { RunFailure } from './transcript/items';
import type { RequestAnswer } from './types';

export interface TurnOptions {
  text: string;
  /** Relative to the project directory. */
  imagePaths: string[];
  sessionId: string | null;
  mode: AgentMode;
  /** The project directory is the home directory or one of its ancestors. */
  containsHome: boolean;
}

export interface TurnLaunch {
  /** Runs in the project directory and ends with `exec`. `$api_key` is the user's key, or empty. */
  command: RemoteCommand;
  stdin: string;
  /**
   * What the server does at the first output line that matches `pattern`, a POSIX extended regular
   * expression. With `interrupt`, stdin is closed from the start.
   */
  trigger: { pattern: string; action: 'closeStdin' | 'interrupt' };
}

/** Everything that differs between the two CLIs. */
export interface AgentAdapter {
  name: string;
  providerName: string;
  program: string;
  hasModes: boolean;
  apiKeyUrl: string;
  /** The provider's official command. */
  installCommandLine: string;
  signInCommandLine: string;
  /** Exits with 0 if the server has credentials. */
  signInStatusCommandLine: string;
  buildTurn(options: TurnOptions): TurnLaunch;
  /** Arguments that open a session in the CLI's own interface. */
  buildResumeArgs(sessionId: string, mode: AgentMode): string[];
  /** Takes any JSON value. One that it does not know gives no event. */
  parseEvents(line: unknown): AgentEvent[];
  /** For a process that ended without reporting a result. */
  explainExit(stderr: string): RunFailure;
  /** One line for stdin. Absent if the CLI makes no requests. */
  encodeAnswer?(
    request: { requestId: string; input: Record<string, unknown> },
    answer: RequestAnswer,
  ): string;
}

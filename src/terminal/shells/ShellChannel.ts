import type {
  Channel,
  ChannelListener,
  TerminalSize,
} from '../../platform/remote/ssh';
import { toAppError } from '../../utils/errors';
import type { ShellEnd } from './types';

interface ShellChannelListener {
  onOpen?(): void;
  onStdout(chunk: Uint8Array): void;
  onStderr?(chunk: Uint8Array): void;
  onEnd(end: ShellEnd): void;
}

/** A channel that accepts calls while it is opening, and reports every way of ending through `onEnd`. */
export class ShellChannel {
  private readonly channel: Promise<Channel>;
  private listener: ShellChannelListener | null;

  constructor(
    openChannel: (listener: ChannelListener) => Promise<Channel>,
    listener: ShellChannelListener,
  ) {
    this.listener = listener;
    this.channel = openChannel({
      onStdout: chunk => this.listener?.onStdout(chunk),
      onStderr: chunk => this.listener?.onStderr?.(chunk),
      onClose: ({ connectionLost, exitCode }) =>
        this.reportEnd(
          connectionLost
            ? { reason: 'connectionLost' }
            : { reason: 'exited', exitCode },
        ),
    });
    this.channel.then(
      () => this.listener?.onOpen?.(),
      error => this.reportEnd({ reason: 'failed', error: toAppError(error) }),
    );
  }

  writeBytes(bytes: Uint8Array): void {
    void this.callChannel(channel => channel.write(bytes));
  }

  setSize(size: TerminalSize): void {
    void this.callChannel(channel => channel.resize(size));
  }

  setPaused(isPaused: boolean): void {
    void this.callChannel(channel =>
      isPaused ? channel.pause() : channel.resume(),
    );
  }

  close(): Promise<void> {
    this.listener = null;
    return this.callChannel(channel => channel.close());
  }

  private reportEnd(end: ShellEnd): void {
    const { listener } = this;
    this.listener = null;
    listener?.onEnd(end);
  }

  private callChannel(call: (channel: Channel) => Promise<void>) {
    // A call fails only on a channel that has ended, which `onEnd` reports.
    return this.channel.then(call).catch(() => undefined);
  }
}

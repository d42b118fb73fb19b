import type { TerminalSize } from '../../platform/remote/ssh';
import type {
  ConnectionLease,
  RemoteCommand,
} from '../../services/connections/types';
import { encodeUtf8 } from '../../utils/utf8';
import { ShellChannel } from './ShellChannel';
import { isSameSize } from './terminalSize';
import type { Shell, ShellListener } from './types';

interface Options {
  lease: ConnectionLease;
  /** `null` requests the login shell. */
  command: RemoteCommand | null;
  size: TerminalSize;
  listener: ShellListener;
}

/** A process on the SSH channel's own PTY, which ends with the connection. */
export function openPlainShell({
  lease,
  command,
  size,
  listener,
}: Options): Shell {
  let isStarted = false;
  let currentSize = size;

  function reportStart(): void {
    if (!isStarted) {
      isStarted = true;
      listener.onStart({ isResumed: false });
    }
  }

  function reportOutput(chunk: Uint8Array): void {
    // Output can arrive before the promise of the channel resolves.
    reportStart();
    listener.onOutput(chunk);
  }

  const channel = new ShellChannel(
    channelListener =>
      command
        ? lease.startCommand(command, channelListener, size)
        : lease.openShell(size, channelListener),
    {
      onOpen: reportStart,
      onStdout: reportOutput,
      onStderr: reportOutput,
      onEnd: listener.onEnd,
    },
  );

  return {
    isTmux: false,
    sendInput: bytes => channel.writeBytes(bytes),
    pasteText: (text, isBracketed) =>
      channel.writeBytes(
        encodeUtf8(isBracketed ? `\x1b[200~${text}\x1b[201~` : text),
      ),
    setSize(newSize) {
      if (!isSameSize(newSize, currentSize)) {
        currentSize = newSize;
        channel.setSize(newSize);
      }
    },
    setPaused: isPaused => channel.setPaused(isPaused),
    close: () => channel.close(),
  };
}

import type { Channel, ChannelListener } from '../../platform/remote/ssh';
import { encodeUtf8 } from '../../utils/utf8';
import {
  buildCommandLine,
  filterStartupOutput,
} from '../connections/commandLine';
import { closeQuietly } from '../connections/Login';
import type { ConnectionLease, RemoteCommand } from '../connections/types';

/** `read` fails on a line that a dropped link has cut short. */
const STANDBY_SCRIPT = 'IFS= read -r line && eval "$line"';

interface Standby {
  channel: Promise<Channel>;
  /** Set once a command takes the channel. */
  listener?: ChannelListener;
}

/** Opens a channel ahead of a command, which saves it a round trip and the shell's start-up. */
export function createStandbyShell(lease: ConnectionLease) {
  let idleStandby: Standby | null = null;

  function prepareChannel(): void {
    if (idleStandby || lease.getStatus().state !== 'connected') {
      return;
    }
    const discardStandby = () => {
      if (idleStandby === standby) {
        idleStandby = null;
      }
    };
    const standby: Standby = {
      channel: lease.startCommand(
        { script: STANDBY_SCRIPT },
        {
          onStdout: chunk => standby.listener?.onStdout(chunk),
          onStderr: chunk => standby.listener?.onStderr(chunk),
          onClose(exit) {
            discardStandby();
            standby.listener?.onClose(exit);
          },
        },
      ),
    };
    standby.channel.catch(discardStandby);
    idleStandby = standby;
  }

  async function startCommand(
    command: RemoteCommand,
    listener: ChannelListener,
  ): Promise<Channel> {
    const standby = idleStandby;
    if (!standby) {
      return lease.startCommand(command, listener);
    }
    const commandLine = buildCommandLine(command);
    idleStandby = null;
    standby.listener = filterStartupOutput(listener).listener;
    const channel = await standby.channel;
    await channel.write(encodeUtf8(`${commandLine}\n`));
    return channel;
  }

  function closeChannel(): void {
    idleStandby?.channel.then(closeQuietly, () => {});
    idleStandby = null;
  }

  return { prepareChannel, startCommand, closeChannel };
}

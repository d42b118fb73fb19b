import type { Buffer } from 'buffer';
import { Duplex } from 'stream';
import type { Client, ClientChannel } from 'ssh2';
import { AppError } from '../../utils/errors';
import { formatAddress } from '../../utils/formatAddress';
import { classifyConnectError } from '../tcp';
import type { ChannelWriter } from './createChannelWriter';

/** RFC 4254, section 5.1. */
const SSH_OPEN_ADMINISTRATIVELY_PROHIBITED = 1;

/** An ssh2 channel emits `close` only when the server confirms it, which a dead link never does. */
function toDestroyableStream(
  channel: ClientChannel,
  writeData: ChannelWriter,
): Duplex {
  const stream = new Duplex({
    read: () => channel.resume(),
    write: (chunk, _encoding, callback) => writeData(channel, chunk, callback),
    final(callback) {
      channel.end();
      callback();
    },
    destroy(error, callback) {
      channel.close();
      channel.resume();
      callback(error);
    },
  });
  channel.on('data', (chunk: Buffer) => {
    if (!stream.destroyed && !stream.push(chunk)) {
      channel.pause();
    }
  });
  channel.on('end', () => stream.push(null));
  channel.on('error', (error: Error) => stream.destroy(error));
  channel.on('close', () => {
    if (stream.readableEnded) {
      stream.destroy();
    } else {
      stream.once('end', () => stream.destroy());
    }
  });
  return stream;
}

/** Opens a direct-tcpip channel from the server to `hostname` and `port`. */
export function openTunnelStream(
  client: Client,
  writeData: ChannelWriter,
  hostname: string,
  port: number,
): Promise<Duplex> {
  const address = formatAddress({ hostname, port });
  return new Promise((resolve, reject) => {
    client.forwardOut('127.0.0.1', 0, hostname, port, (error, channel) => {
      if (!error) {
        resolve(toDestroyableStream(channel, writeData));
      } else if (
        'reason' in error &&
        error.reason === SSH_OPEN_ADMINISTRATIVELY_PROHIBITED
      ) {
        reject(
          new AppError(
            'forwardingProhibited',
            'The server prohibits direct-tcpip channels',
            { address },
          ),
        );
      } else {
        reject(classifyConnectError(error, address));
      }
    });
  });
}

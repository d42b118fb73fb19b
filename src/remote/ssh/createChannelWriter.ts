import type { Buffer } from 'buffer';
import type { Writable } from 'stream';

/** One SSH packet, which takes 8 s at 4 KB/s. */
const KEEPALIVE_SPACING_BYTES = 32 * 1024;

export type ChannelWriter = (
  channel: Writable,
  data: Buffer,
  onWritten: () => void,
) => void;

/**
 * A server says little while it receives, and a keepalive sent later would queue behind the whole
 * upload. Keepalives between the packets bring replies for as long as the data is arriving.
 */
export function createChannelWriter(sendKeepalive: () => void): ChannelWriter {
  let bytesSinceKeepalive = 0;

  const writeData: ChannelWriter = (channel, data, onWritten) => {
    const packet = data.subarray(0, KEEPALIVE_SPACING_BYTES);
    channel.write(packet, () => {
      bytesSinceKeepalive += packet.length;
      if (bytesSinceKeepalive >= KEEPALIVE_SPACING_BYTES) {
        bytesSinceKeepalive = 0;
        sendKeepalive();
      }
      if (packet.length < data.length && channel.writable) {
        writeData(channel, data.subarray(packet.length), onWritten);
      } else {
        onWritten();
      }
    });
  };
  return writeData;
}

import { randomBytes } from 'node:crypto';
import { Writable } from 'node:stream';
import { createChannelWriter } from '../../../src/remote/ssh/createChannelWriter';

test('an upload keeps its bytes and carries a keepalive after every 32 KB', async () => {
  const data = randomBytes(100_000);
  const packets = [];
  const keepaliveOffsets = [];
  const channel = new Writable({
    write(packet, _encoding, callback) {
      packets.push(packet);
      callback();
    },
  });
  const writeData = createChannelWriter(() =>
    keepaliveOffsets.push(Buffer.concat(packets).length),
  );

  await new Promise(resolve => writeData(channel, data, resolve));

  expect(Buffer.concat(packets).equals(data)).toBe(true);
  expect(keepaliveOffsets).toEqual([32_768, 65_536, 98_304]);
});

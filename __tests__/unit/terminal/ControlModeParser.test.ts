import fc from 'fast-check';
import { ControlModeParser } from '../../../src/terminal/tmux/ControlModeParser';

const toLatin1 = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');
const escapeOutput = (text: string) =>
  text.replace(
    /[\x00-\x1f\\]/g,
    byte => `\\${byte.charCodeAt(0).toString(8).padStart(3, '0')}`,
  );

/** Bytes are written as Latin-1 text. The stream is cut into chunks of `chunkLengths`, in rotation. */
function parseStream(stream: string, chunkLengths = [stream.length]) {
  const bytes = Buffer.from(stream, 'latin1');
  const parser = new ControlModeParser();
  const events = [];
  for (let offset = 0, index = 0; offset < bytes.length; index++) {
    const end = offset + chunkLengths[index % chunkLengths.length];
    events.push(...parser.parseChunk(bytes.subarray(offset, end)));
    offset = end;
  }
  return events.map(event => ({
    ...event,
    bytes: event.bytes && toLatin1(event.bytes),
    lines: event.lines?.map(toLatin1),
  }));
}

const content = fc.oneof(
  fc.uint8Array({ maxLength: 60 }).map(toLatin1),
  fc.constantFrom(
    '%end 1 1 1',
    '%begin 1 1 1',
    '%output %0 x',
    '%exit',
    ' : ',
    '\\033',
    '',
  ),
);
const outputMessage = fc
  .tuple(fc.constantFrom('%output %0', '%extended-output %0 15 :'), content)
  .map(([header, bytes]) => ({
    text: `${header} ${escapeOutput(bytes)}\n`,
    event: { type: 'output', bytes },
  }));
const replyMessage = fc
  .tuple(
    fc.array(content.map(text => text.replaceAll('\n', ''))),
    fc.nat(),
    fc.boolean(),
  )
  .map(([lines, number, isError]) => ({
    text: [
      `%begin 1700000000 ${number} 1`,
      ...lines,
      `%${isError ? 'error' : 'end'} 1700000000 ${number} 1\n`,
    ].join('\n'),
    event: { type: 'reply', lines, isError },
  }));
const notificationMessage = fc
  .constantFrom('pause %0', 'exit', 'session-changed $0 0')
  .map(text => ({
    text: `%${text}\n`,
    event: { type: 'notification', name: text.split(' ')[0] },
  }));

test('any messages are decoded exactly, wherever the stream is split', () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(outputMessage, replyMessage, notificationMessage)),
      fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 1 }),
      (messages, chunkLengths) => {
        const stream = messages.map(({ text }) => text).join('');
        expect(parseStream(stream, chunkLengths)).toEqual(
          messages.map(({ event }) => event),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a line outside the protocol is ignored', () => {
  expect(parseStream('Welcome\n\n%exit\n')).toEqual([
    { type: 'notification', name: 'exit' },
  ]);
});

test('a line that a dropped link has truncated yields no output', () => {
  expect(parseStream('%output %0 abc\\01')).toEqual([]);
});

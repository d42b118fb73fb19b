import fc from 'fast-check';
import {
  decodeText,
  encodeText,
  encodingSchema,
  rejectBinaryContent,
} from '../../../src/services/editor/textCodec';

function tryDecoding(bytes, encoding) {
  try {
    return decodeText(bytes, encoding);
  } catch (error) {
    expect(error.code).toBe('fileEncodingMismatch');
    return null;
  }
}

test.each(encodingSchema.options)(
  'bytes that open as %s are saved unchanged',
  encoding => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 6 }), bytes => {
        const text = tryDecoding(bytes, encoding);
        fc.pre(text !== null);
        expect([...encodeText(text, encoding)]).toEqual([...bytes]);
      }),
      { seed: 5, numRuns: 200 },
    );
  },
);

test('UTF-16 keeps its byte order mark', () => {
  expect(decodeText(Buffer.from('\ufeffaño', 'utf16le'), 'UTF-16LE')).toBe(
    '\ufeffaño',
  );
});

test('a character that the encoding lacks is named with its line', () => {
  expect(() => encodeText('año\nsí 👻', 'ISO-8859-1')).toThrow(
    expect.objectContaining({
      params: { encoding: 'ISO-8859-1', character: '👻', line: 2 },
    }),
  );
});

test('a UTF-16 file is reported as another encoding, not as binary', () => {
  expect(() =>
    rejectBinaryContent(Buffer.from('\ufeffaño', 'utf16le'), 'UTF-8'),
  ).toThrow(expect.objectContaining({ code: 'fileEncodingMismatch' }));
});

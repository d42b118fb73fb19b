import { Buffer } from 'buffer';
import { decode, encode } from 'iconv-lite/web';
import { z } from 'zod';
import { AppError } from '../../utils/errors';
import { encodeUtf8 } from '../../utils/utf8';

export const encodingSchema = z.enum([
  'UTF-8',
  'ISO-8859-1',
  'Windows-1252',
  'ISO-8859-15',
  'UTF-16LE',
  'UTF-16BE',
  'ISO-8859-2',
  'Windows-1250',
  'Windows-1251',
  'KOI8-R',
  'Shift_JIS',
  'EUC-JP',
  'GB18030',
  'Big5',
  'EUC-KR',
]);

export type Encoding = z.infer<typeof encodingSchema>;

/** Git's rule: a file is binary if it has a NUL within this many bytes. */
const BINARY_PROBE_BYTES = 8_000;
const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];

export function areBytesEqual(a: Uint8Array, b: Uint8Array): boolean {
  return a.length === b.length && Buffer.compare(a, b) === 0;
}

function createMismatchError(encoding: Encoding): AppError {
  return new AppError(
    'fileEncodingMismatch',
    `bytes are not valid ${encoding}`,
    { encoding },
  );
}

/** Throws unless the first bytes of a file can be text in `encoding`. */
export function rejectBinaryContent(
  firstBytes: Uint8Array,
  encoding: Encoding,
): void {
  if (
    !encoding.startsWith('UTF-16') &&
    firstBytes.subarray(0, BINARY_PROBE_BYTES).includes(0)
  ) {
    const signature = Buffer.from(firstBytes.subarray(0, 2)).toString('hex');
    throw UTF16_BYTE_ORDER_MARKS.includes(signature)
      ? createMismatchError(encoding)
      : new AppError('fileIsBinary', 'The file contains a NUL byte');
  }
}

/** Keeps a byte order mark. Throws unless the text encodes back to exactly `bytes`. */
export function decodeText(bytes: Uint8Array, encoding: Encoding): string {
  if (encoding === 'UTF-8') {
    try {
      return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(
        bytes,
      );
    } catch {
      throw createMismatchError(encoding);
    }
  }
  const text = decode(bytes, encoding, { stripBOM: false });
  if (!areBytesEqual(encode(text, encoding), bytes)) {
    throw createMismatchError(encoding);
  }
  return text;
}

/** Throws for a character that `encoding` lacks, naming it and its line. */
export function encodeText(text: string, encoding: Encoding): Uint8Array {
  if (encoding === 'UTF-8') {
    return encodeUtf8(text);
  }
  const bytes = encode(text, encoding);
  const decodedText = decode(bytes, encoding, { stripBOM: false });
  if (decodedText === text) {
    return bytes;
  }
  let index = 0;
  while (text[index] === decodedText[index]) {
    index++;
  }
  throw new AppError(
    'characterNotEncodable',
    `text[${index}] has no ${encoding} encoding`,
    {
      encoding,
      character: String.fromCodePoint(text.codePointAt(index) ?? 0),
      line: text.slice(0, index).split('\n').length,
    },
  );
}

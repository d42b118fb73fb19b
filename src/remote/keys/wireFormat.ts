import { Buffer } from 'buffer';

export function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value, 0);
  return bytes;
}

/** Length-prefixed strings, as in RFC 4251, section 5. */
export function encodeStrings(values: (string | Buffer)[]): Buffer {
  return Buffer.concat(
    values.flatMap(value => {
      const bytes = Buffer.from(value);
      return [encodeUint32(bytes.length), bytes];
    }),
  );
}

/** Each method throws a `RangeError` past the end of `bytes`. */
export function createWireReader(bytes: Buffer, startOffset = 0) {
  let offset = startOffset;

  function readUint32(): number {
    offset += 4;
    return bytes.readUInt32BE(offset - 4);
  }

  function readString(): Buffer {
    const length = readUint32();
    offset += length;
    if (offset > bytes.length) {
      throw new RangeError(`A string of ${length} bytes is truncated`);
    }
    return bytes.subarray(offset - length, offset);
  }

  return { readUint32, readString };
}

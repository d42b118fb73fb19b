// The phone's Buffer encodes base64 in native code. The `buffer` package does it in JavaScript.
import { toBase64 } from '@exodus/bytes/base64.js';
import { Buffer } from 'buffer';

const { toString } = Buffer.prototype;

Buffer.prototype.toString = function (this: Buffer, ...args: unknown[]) {
  const isWholeBase64 = args.length === 1 && args[0] === 'base64';
  return isWholeBase64 ? toBase64(this) : toString.apply(this, args);
};

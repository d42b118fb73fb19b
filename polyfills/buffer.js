const bufferModule = require('@craftzdog/react-native-buffer');

const { Buffer } = bufferModule;

// ssh2 and mysql2 call these undocumented methods of Node's Buffer.
for (const encoding of ['utf8', 'latin1', 'ascii', 'hex', 'base64']) {
  Buffer.prototype[`${encoding}Slice`] = function (start, end) {
    return this.toString(encoding, start, end);
  };
  Buffer.prototype[`${encoding}Write`] = function (
    text,
    offset = 0,
    length = this.length - offset,
  ) {
    return this.write(text, offset, length, encoding);
  };
}

// ssh2 creates views with `new Buffer[Symbol.species]()`, which Hermes does not define.
Object.defineProperty(Buffer, Symbol.species, { value: Buffer });

module.exports = bufferModule;

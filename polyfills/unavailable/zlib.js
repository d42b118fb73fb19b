// ssh2 reads these when it loads. The app never negotiates compression.
module.exports = { constants: {}, createInflate: () => ({ _handle: {} }) };

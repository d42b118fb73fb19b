// ssh2 falls back to `crypto` when its optional C++ addon is falsy.
module.exports = undefined;

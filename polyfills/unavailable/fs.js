const { createUnavailableFunction } = require('./createUnavailableFunction');

/** basic-ftp promisifies these when it loads. */
const FUNCTION_NAMES = [
  'close',
  'fstat',
  'mkdir',
  'open',
  'readdir',
  'stat',
  'unlink',
];

for (const name of FUNCTION_NAMES) {
  exports[name] = createUnavailableFunction(`fs.${name}`);
}

/** ssh2 decodes SFTP file modes with these. */
exports.constants = {
  S_IFMT: 0o170000,
  S_IFSOCK: 0o140000,
  S_IFLNK: 0o120000,
  S_IFREG: 0o100000,
  S_IFBLK: 0o060000,
  S_IFDIR: 0o040000,
  S_IFCHR: 0o020000,
  S_IFIFO: 0o010000,
};

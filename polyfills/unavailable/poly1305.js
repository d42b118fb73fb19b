// ssh2 waits for this WebAssembly module before any handshake, and Hermes has no WebAssembly.
// The app never negotiates chacha20-poly1305.
const { createUnavailableFunction } = require('./createUnavailableFunction');

module.exports = async () => ({
  _malloc: () => 0,
  cwrap: () => createUnavailableFunction('chacha20-poly1305'),
});

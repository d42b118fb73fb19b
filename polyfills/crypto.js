// Adapts react-native-quick-crypto, which the entry point installs as the global `crypto`.
const { Buffer } = require('buffer');

const quickCrypto = globalThis.crypto;

/** OpenSSL lists `AES-128-GCM` and `SHA2-256`, where ssh2 looks for `aes-128-gcm` and `sha256`. */
function toNodeAlgorithmName(name) {
  return name.toLowerCase().replace('sha2-', 'sha');
}

/** quick-crypto returns a DER key as an ArrayBuffer, and Node as a Buffer. */
function toNodeKey(key) {
  return key instanceof ArrayBuffer ? Buffer.from(key) : key;
}

module.exports = {
  ...quickCrypto,
  getCiphers: () => quickCrypto.getCiphers().map(toNodeAlgorithmName),
  getHashes: () => quickCrypto.getHashes().map(toNodeAlgorithmName),
  // mysql2 passes a PEM key as a Buffer, which quick-crypto would parse as DER.
  publicEncrypt: (options, data) =>
    quickCrypto.publicEncrypt(
      { ...options, key: options.key.toString() },
      data,
    ),
  generateKeyPair(type, options, callback) {
    quickCrypto.generateKeyPair(type, options, (error, publicKey, privateKey) =>
      callback(error ?? null, toNodeKey(publicKey), toNodeKey(privateKey)),
    );
  },
  generateKeyPairSync(type, options) {
    const keyPair = quickCrypto.generateKeyPairSync(type, options);
    return {
      publicKey: toNodeKey(keyPair.publicKey),
      privateKey: toNodeKey(keyPair.privateKey),
    };
  },
};

import { Buffer } from 'buffer';
import { gcm } from '@noble/ciphers/aes.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';

const KEY_BYTES = 32;
const TAG_BYTES = 16;
const CURVES = {
  ed25519: { curve: ed25519, oid: '2b6570' },
  x25519: { curve: x25519, oid: '2b656e' },
};

function randomFillSync(bytes, offset = 0, size = bytes.length - offset) {
  for (let index = offset; index < offset + size; index++) {
    bytes[index] = Math.random() * 256;
  }
  return bytes;
}

function randomBytes(size) {
  return randomFillSync(Buffer.alloc(size));
}

function createKeyObject(der) {
  return { rawKey: der.subarray(-KEY_BYTES), export: () => der };
}

function readPemKey(pem) {
  return createKeyObject(Buffer.from(pem.split('-----')[2], 'base64')).rawKey;
}

function generateKeyPairSync(type, options) {
  const { curve, oid } = CURVES[type];
  const secretKey = randomBytes(KEY_BYTES);
  function encodeKey(derPrefix, rawKey) {
    const der = Buffer.concat([Buffer.from(derPrefix, 'hex'), rawKey]);
    return options ? der.buffer : createKeyObject(der);
  }
  return {
    publicKey: encodeKey(
      `302a30050603${oid}032100`,
      curve.getPublicKey(secretKey),
    ),
    privateKey: encodeKey(`302e02010030050603${oid}04220420`, secretKey),
  };
}

function createHash() {
  const state = sha256.create();
  return {
    update(data) {
      state.update(Buffer.from(data));
      return this;
    },
    digest(encoding) {
      const digest = Buffer.from(state.digest());
      return encoding ? digest.toString(encoding) : digest;
    },
  };
}

/** GCM applies the same key stream in both directions. */
function createGcmCipher(_name, key, iv) {
  const nonce = Buffer.from(iv);
  let input = Buffer.alloc(0);
  let associatedData;
  let expectedTag;
  const encryptInput = () =>
    Buffer.from(gcm(key, nonce, associatedData).encrypt(input));
  return {
    setAutoPadding() {},
    setAAD: data => (associatedData = Buffer.from(data)),
    setAuthTag: tag => (expectedTag = tag),
    getAuthTag: () => encryptInput().subarray(-TAG_BYTES),
    update(data) {
      input = Buffer.concat([input, data]);
      return encryptInput().subarray(input.length - data.length, input.length);
    },
    final() {
      if (expectedTag) {
        gcm(key, nonce, associatedData).decrypt(
          Buffer.concat([input, expectedTag]),
        );
      }
      return Buffer.alloc(0);
    },
  };
}

/**
 * Enough of react-native-quick-crypto for one cipher suite, with its OpenSSL algorithm names and
 * ArrayBuffer keys. Its random numbers are not secure.
 */
export const nobleCrypto = {
  getCiphers: () => [
    'AES-128-GCM',
    'AES-256-GCM',
    'AES-128-CTR',
    'AES-192-CTR',
    'AES-256-CTR',
  ],
  getHashes: () => ['SHA2-256'],
  getCurves: () => [],
  randomBytes,
  randomFillSync,
  createHash,
  createCipheriv: createGcmCipher,
  createDecipheriv: createGcmCipher,
  generateKeyPairSync,
  createPublicKey: ({ key }) => createKeyObject(key),
  diffieHellman: ({ privateKey, publicKey }) =>
    Buffer.from(x25519.getSharedSecret(privateKey.rawKey, publicKey.rawKey)),
  sign: (_algorithm, data, pem) =>
    Buffer.from(ed25519.sign(data, readPemKey(pem))),
  verify(_algorithm, data, pem, signature) {
    const key = readPemKey(pem);
    const publicKey = pem.includes('PRIVATE') ? ed25519.getPublicKey(key) : key;
    return ed25519.verify(signature, data, publicKey);
  },
};

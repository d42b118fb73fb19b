import { Buffer } from 'buffer';
import { createPrivateKey } from 'crypto';
import { utils } from 'ssh2';
import { AppError } from '../../utils/errors';
import {
  encodePem,
  extractKeyMaterial,
  getKeyType,
  readOpenSshHeader,
  type KeyMaterial,
} from './openSshFormat';

export interface DecryptedKey {
  material: KeyMaterial;
  comment: string;
}

/** bcrypt runs in JavaScript and blocks the app. On Hermes, this many rounds take about a minute. */
const MAX_KDF_ROUNDS = 256;

const ARMOR_PATTERN =
  /BEGIN\s+((?:(?:OPENSSH|RSA|DSA|EC|ENCRYPTED)\s+)?PRIVATE\s+KEY)([\s\S]*?)END\s+(?:[A-Z]+\s+)?PRIVATE\s+KEY/;
/** The IV has the cipher's block size, which finds its end when the line breaks are gone. */
const LEGACY_CIPHER_PATTERN =
  /^[\s\S]*DEK-Info:\s*(DES[\w-]*,[\dA-F]{16}|[\w-]+,[\dA-F]{32})/i;

export function requirePassphrase(passphrase: string): void {
  if (passphrase === '') {
    throw new AppError(
      'keyNeedsPassphrase',
      'The key is encrypted, and passphrase is empty',
    );
  }
}

function createWrongPassphraseError(): AppError {
  return new AppError(
    'keyWrongPassphrase',
    'passphrase does not decrypt the key',
  );
}

function readOpenSshKey(body: Buffer, passphrase: string): DecryptedKey {
  const { cipher, algorithm, kdfRounds } = readOpenSshHeader(body);
  getKeyType(algorithm);
  if (!/^(none|aes|3des)/.test(cipher) || kdfRounds > MAX_KDF_ROUNDS) {
    throw new AppError(
      'keyCipherUnsupported',
      `Cannot decrypt cipher "${cipher}" with ${kdfRounds} rounds`,
      {
        cipher,
        rounds: kdfRounds,
      },
    );
  }
  if (cipher !== 'none') {
    requirePassphrase(passphrase);
  }
  const key = utils.parseKey(
    encodePem('OPENSSH PRIVATE KEY', body),
    passphrase,
  );
  if (key instanceof Error) {
    throw cipher === 'none' || key.message.startsWith('Malformed')
      ? key
      : createWrongPassphraseError();
  }
  const material = extractKeyMaterial(createPrivateKey(key.getPrivatePEM()));
  if (!material.publicKeyBlob.equals(key.getPublicSSH())) {
    throw new Error('The private key does not match the public key');
  }
  return { material, comment: key.comment };
}

/** Reads an OpenSSH, PKCS#1, SEC 1 or PKCS#8 key. Returns `null` if `text` holds no complete one. */
export function readPemKey(
  text: string,
  passphrase: string,
): DecryptedKey | null {
  const [, rawLabel, content] = ARMOR_PATTERN.exec(text) ?? [];
  if (!rawLabel || !content) {
    return null;
  }
  const label = rawLabel.replace(/\s+/g, ' ');
  const legacyCipher = LEGACY_CIPHER_PATTERN.exec(content)?.[1];
  // Only base64 counts, so indentation, quoting, typographic dashes and lost line breaks do no harm.
  const base64 = content
    .replace(LEGACY_CIPHER_PATTERN, '')
    .replace(/[^A-Za-z0-9+/]/g, '');
  const body = Buffer.from(base64, 'base64');
  if (label === 'OPENSSH PRIVATE KEY') {
    return readOpenSshKey(body, passphrase);
  }

  const isEncrypted =
    legacyCipher !== undefined || label === 'ENCRYPTED PRIVATE KEY';
  const pem = encodePem(
    label,
    body,
    legacyCipher
      ? ['Proc-Type: 4,ENCRYPTED', `DEK-Info: ${legacyCipher}`, '']
      : [],
  );
  const key = isEncrypted ? decryptPem(pem, passphrase) : createPrivateKey(pem);
  return { material: extractKeyMaterial(key), comment: '' };
}

function decryptPem(pem: string, passphrase: string) {
  requirePassphrase(passphrase);
  try {
    return createPrivateKey({ key: pem, format: 'pem', passphrase });
  } catch {
    throw createWrongPassphraseError();
  }
}

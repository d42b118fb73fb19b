import { Buffer } from 'buffer';
import { utils } from 'ssh2';
import { MAX_KEY_TEXT_BYTES, type KeyPair } from '../../platform/remote/keys';
import { AppError, type ErrorCode } from '../../utils/errors';
import { stripInvisibleCharacters } from '../../utils/fieldSchemas';
import { computeFingerprint } from './fingerprint';
import { encodeOpenSshKey, getKeyType } from './openSshFormat';
import { readPemKey } from './readPemKey';
import { readPuttyKey } from './readPuttyKey';

/** What people pick by mistake, and private keys in formats that are not read. */
const UNREADABLE_TEXT_PATTERNS: [ErrorCode, RegExp][] = [
  ['keyIsPgp', /BEGIN PGP/],
  ['keyIsSshCom', /BEGIN SSH2 ENCRYPTED PRIVATE KEY/],
  // The base64 is the start of an OpenSSH key that was copied without its first line.
  ['keyDamaged', /PRIVATE KEY|b3BlbnNzaC1rZXktdjE|Private-Lines/],
  ['keyIsCertificate', /BEGIN CERTIFICATE|-cert-v01@openssh\.com/],
  ['keyIsPublic', /PUBLIC KEY|(ssh|ecdsa)-\S{1,40}\s+AAAA/],
];

/** For keys copied from JSON or an environment file. A single match is a comment such as `CORP\nina`. */
function unescapeLineBreaks(text: string): string {
  const lines = text.split(/(?:\\r)?\\n/);
  return lines.length > 2 ? lines.join('\n') : text;
}

function describeKeyPair(privateKey: string): KeyPair {
  const key = utils.parseKey(privateKey);
  if (key instanceof Error) {
    throw key;
  }
  // A changed character can leave a key that parses but that no server would accept.
  const sample = Buffer.from('key check');
  if (
    key.verify(
      sample,
      key.sign(sample, getHashAlgorithm(key.type)),
      getHashAlgorithm(key.type),
    ) !== true
  ) {
    throw new Error('The key does not verify its own signature');
  }
  const publicKeyBlob = key.getPublicSSH();
  return {
    type: getKeyType(key.type),
    publicKey: `${key.type} ${publicKeyBlob.toString('base64')} ${key.comment}`
      .replace(/[\s\x00-\x1f]+/g, ' ')
      .trim(),
    fingerprintSha256: computeFingerprint(publicKeyBlob),
    privateKey,
  };
}

/** ssh2 defaults to SHA-1 for RSA, which some OpenSSL builds disable. */
function getHashAlgorithm(algorithm: string): string | undefined {
  return algorithm === 'ssh-rsa' ? 'sha256' : undefined;
}

export async function generateKeyPair(comment: string): Promise<KeyPair> {
  return describeKeyPair(
    utils.generateKeyPairSync('ed25519', { comment }).private,
  );
}

export async function importKeyPair(
  keyText: string,
  passphrase = '',
): Promise<KeyPair> {
  if (keyText.length > MAX_KEY_TEXT_BYTES) {
    throw new AppError(
      'keyTooLarge',
      `keyText exceeds ${MAX_KEY_TEXT_BYTES} characters`,
    );
  }
  const text = unescapeLineBreaks(stripInvisibleCharacters(keyText));
  try {
    const key = readPemKey(text, passphrase) ?? readPuttyKey(text, passphrase);
    if (key) {
      return describeKeyPair(encodeOpenSshKey(key.material, key.comment));
    }
  } catch (error) {
    // A parser's own message could quote key material.
    throw error instanceof AppError
      ? error
      : new AppError('keyDamaged', 'keyText is malformed');
  }
  const code = UNREADABLE_TEXT_PATTERNS.find(([, pattern]) =>
    pattern.test(text),
  )?.[0];
  throw new AppError(
    code ?? 'keyNotRecognized',
    'keyText holds no readable private key',
  );
}

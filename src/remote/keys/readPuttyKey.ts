import { Buffer } from 'buffer';
import { createDecipheriv, createHash, createHmac } from 'crypto';
import { AppError } from '../../utils/errors';
import {
  createEcdsaMaterial,
  createEd25519Material,
  createRsaMaterial,
  getKeyType,
  type KeyMaterial,
} from './openSshFormat';
import { requirePassphrase, type DecryptedKey } from './readPemKey';
import { createWireReader, encodeStrings, encodeUint32 } from './wireFormat';

// The format is specified in appendix C of the PuTTY manual.
const FIELD_NAME_PATTERN =
  /(PuTTY-User-Key-File-\d|Encryption|Comment|Public-Lines|Key-Derivation|Private-Lines|Private-MAC):\s?/;
const ED25519_SEED_BYTES = 32;

function parseFields(text: string): Map<string, string> {
  const [, ...parts] = text.split(FIELD_NAME_PATTERN);
  const fields = new Map<string, string>();
  for (let index = 0; index < parts.length; index += 2) {
    fields.set(parts[index] ?? '', parts[index + 1]?.trim() ?? '');
  }
  return fields;
}

/** The value is a line count followed by base64, whose length is a multiple of 4. */
function decodeLines(value = ''): Buffer {
  const characters = value.replace(/\s/g, '');
  return Buffer.from(characters.slice(characters.length % 4), 'base64');
}

function hashPassphrase(prefix: Buffer | string, passphrase: string): Buffer {
  return createHash('sha1').update(prefix).update(passphrase).digest();
}

function decryptVersion2(ciphertext: Buffer, passphrase: string): Buffer {
  const key = Buffer.concat(
    [0, 1].map(index => hashPassphrase(encodeUint32(index), passphrase)),
    32,
  );
  const decipher = createDecipheriv('aes-256-cbc', key, Buffer.alloc(16));
  decipher.setAutoPadding(false);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}

function readKeyMaterial(publicBlob: Buffer, privateBlob: Buffer): KeyMaterial {
  const readPublic = createWireReader(publicBlob).readString;
  const readPrivate = createWireReader(privateBlob).readString;
  switch (getKeyType(readPublic().toString())) {
    case 'rsa':
      return createRsaMaterial({
        e: readPublic(),
        n: readPublic(),
        d: readPrivate(),
        p: readPrivate(),
        q: readPrivate(),
        qi: readPrivate(),
      });
    case 'ecdsa':
      return createEcdsaMaterial(
        readPublic().toString(),
        readPublic(),
        readPrivate(),
      );
    case 'ed25519':
      // PuTTY treats the seed as a little-endian integer, so trailing zeros may be missing.
      return createEd25519Material(
        readPublic(),
        Buffer.concat([readPrivate()], ED25519_SEED_BYTES),
      );
  }
}

/** Reads a PPK file of version 2 or 3. Returns `null` if `text` is not one. */
export function readPuttyKey(
  text: string,
  passphrase: string,
): DecryptedKey | null {
  const fields = parseFields(text);
  const isVersion3 = fields.has('PuTTY-User-Key-File-3');
  const algorithm = fields.get(`PuTTY-User-Key-File-${isVersion3 ? 3 : 2}`);
  if (!algorithm) {
    return null;
  }
  getKeyType(algorithm);
  const encryption = fields.get('Encryption') ?? 'none';
  const isEncrypted = encryption !== 'none';
  const comment = fields.get('Comment') ?? '';
  const publicBlob = decodeLines(fields.get('Public-Lines'));
  let privateBlob = decodeLines(fields.get('Private-Lines'));
  if (isEncrypted) {
    if (isVersion3) {
      throw new AppError(
        'keyPuttyEncrypted',
        'Encrypted PPK version 3 requires Argon2',
      );
    }
    requirePassphrase(passphrase);
    privateBlob = decryptVersion2(privateBlob, passphrase);
  }

  const hmac = isVersion3
    ? // HMAC pads its key with zeros, so this equals the empty key that the format specifies.
      createHmac('sha256', Buffer.alloc(1))
    : createHmac(
        'sha1',
        hashPassphrase(
          'putty-private-key-file-mac-key',
          isEncrypted ? passphrase : '',
        ),
      );
  const mac = hmac
    .update(
      encodeStrings([algorithm, encryption, comment, publicBlob, privateBlob]),
    )
    .digest('hex');
  if (!fields.get('Private-MAC')?.startsWith(mac)) {
    throw new AppError(
      isEncrypted ? 'keyWrongPassphrase' : 'keyDamaged',
      'Private-MAC does not match',
    );
  }
  return { material: readKeyMaterial(publicBlob, privateBlob), comment };
}

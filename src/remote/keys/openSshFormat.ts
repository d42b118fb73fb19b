import { Buffer } from 'buffer';
import type { KeyObject } from 'crypto';
import type { KeyPair } from '../../platform/remote/keys';
import { AppError } from '../../utils/errors';
import { createWireReader, encodeStrings, encodeUint32 } from './wireFormat';

// The layout is specified in OpenSSH's PROTOCOL.key.
const MAGIC = 'openssh-key-v1\0';
const UNENCRYPTED_BLOCK_SIZE = 8;

export interface KeyMaterial {
  publicKeyBlob: Buffer;
  /** The algorithm's name and the key's numbers, in OpenSSH's order. */
  privateFields: (string | Buffer)[];
}

/** Throws for an algorithm that cannot be used to log in. */
export function getKeyType(algorithm: string): KeyPair['type'] {
  if (algorithm === 'ssh-ed25519') {
    return 'ed25519';
  }
  if (algorithm === 'ssh-rsa') {
    return 'rsa';
  }
  if (/^ecdsa-sha2-nistp(256|384|521)$/.test(algorithm)) {
    return 'ecdsa';
  }
  throw new AppError(
    algorithm.startsWith('sk-') ? 'keyNeedsHardware' : 'keyTypeUnsupported',
    `Unsupported algorithm "${algorithm}"`,
    {
      algorithm,
    },
  );
}

export function encodePem(
  label: string,
  body: Buffer,
  headerLines: string[] = [],
): string {
  const bodyLines = body.toString('base64').match(/.{1,64}/g) ?? [];
  return [
    `-----BEGIN ${label}-----`,
    ...headerLines,
    ...bodyLines,
    `-----END ${label}-----`,
    '',
  ].join('\n');
}

/** The fields that are readable without the passphrase. */
export function readOpenSshHeader(body: Buffer) {
  const reader = createWireReader(body, MAGIC.length);
  const cipher = reader.readString().toString();
  const kdfName = reader.readString().toString();
  const kdfOptions = reader.readString();
  reader.readUint32();
  const algorithm = createWireReader(reader.readString())
    .readString()
    .toString();
  const kdfRounds =
    kdfName === 'bcrypt' ? kdfOptions.readUInt32BE(kdfOptions.length - 4) : 0;
  return { cipher, algorithm, kdfRounds };
}

export function encodeOpenSshKey(
  { publicKeyBlob, privateFields }: KeyMaterial,
  comment: string,
): string {
  const checkValue = encodeUint32(0);
  const fields = Buffer.concat([
    checkValue,
    checkValue,
    encodeStrings([...privateFields, comment]),
  ]);
  const paddingLength =
    (UNENCRYPTED_BLOCK_SIZE - (fields.length % UNENCRYPTED_BLOCK_SIZE)) %
    UNENCRYPTED_BLOCK_SIZE;
  const padding = Uint8Array.from(
    { length: paddingLength },
    (_byte, index) => index + 1,
  );
  return encodePem(
    'OPENSSH PRIVATE KEY',
    Buffer.concat([
      Buffer.from(MAGIC),
      encodeStrings(['none', 'none', '']),
      encodeUint32(1),
      encodeStrings([publicKeyBlob, Buffer.concat([fields, padding])]),
    ]),
  );
}

export function createRsaMaterial({
  n,
  e,
  d,
  p,
  q,
  qi,
}: Record<'n' | 'e' | 'd' | 'p' | 'q' | 'qi', Buffer>): KeyMaterial {
  return {
    publicKeyBlob: encodeStrings(['ssh-rsa', e, n]),
    privateFields: ['ssh-rsa', n, e, d, qi, p, q],
  };
}

export function createEcdsaMaterial(
  curve: string,
  point: Buffer,
  scalar: Buffer,
): KeyMaterial {
  const publicFields = [`ecdsa-sha2-${curve}`, curve, point];
  return {
    publicKeyBlob: encodeStrings(publicFields),
    privateFields: [...publicFields, scalar],
  };
}

export function createEd25519Material(
  point: Buffer,
  seed: Buffer,
): KeyMaterial {
  const publicFields = ['ssh-ed25519', point];
  return {
    publicKeyBlob: encodeStrings(publicFields),
    privateFields: [...publicFields, Buffer.concat([seed, point])],
  };
}

function decodeJwkField(value = ''): Buffer {
  return Buffer.from(value.replace(/-/g, '+').replace(/_/g, '/'), 'base64');
}

/** SSH integers are signed and have no redundant leading zeros. */
function decodeJwkInteger(value?: string): Buffer {
  const bytes = decodeJwkField(value);
  const magnitude = bytes.subarray(bytes.findIndex(byte => byte !== 0));
  return magnitude.readUInt8(0) < 0x80
    ? magnitude
    : Buffer.concat([Buffer.alloc(1), magnitude]);
}

export function extractKeyMaterial(key: KeyObject): KeyMaterial {
  const algorithm = key.asymmetricKeyType ?? 'unknown';
  const jwk = ['rsa', 'ec', 'ed25519'].includes(algorithm)
    ? key.export({ format: 'jwk' })
    : {};
  if (algorithm === 'ed25519') {
    return createEd25519Material(decodeJwkField(jwk.x), decodeJwkField(jwk.d));
  }
  if (algorithm === 'rsa') {
    return createRsaMaterial({
      n: decodeJwkInteger(jwk.n),
      e: decodeJwkInteger(jwk.e),
      d: decodeJwkInteger(jwk.d),
      p: decodeJwkInteger(jwk.p),
      q: decodeJwkInteger(jwk.q),
      qi: decodeJwkInteger(jwk.qi),
    });
  }
  if (jwk.crv?.startsWith('P-')) {
    const uncompressedPoint = Buffer.concat([
      Buffer.from([4]),
      decodeJwkField(jwk.x),
      decodeJwkField(jwk.y),
    ]);
    return createEcdsaMaterial(
      jwk.crv.replace('P-', 'nistp'),
      uncompressedPoint,
      decodeJwkInteger(jwk.d),
    );
  }
  throw new AppError(
    'keyTypeUnsupported',
    `Unsupported key type "${algorithm}"`,
    { algorithm: jwk.crv ?? algorithm },
  );
}

import { execFileSync } from 'node:child_process';
import {
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
} from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { utils } from 'ssh2';
import { importKeyPair } from '../../../src/remote/keys/keyPairs';
import { encodeOpenSshKey } from '../../../src/remote/keys/openSshFormat';
import { encodeStrings } from '../../../src/remote/keys/wireFormat';
import { launchApp, runEcho, startServer } from '../connections/support';

const PASSPHRASE = 'correct horse';

function runSshKeygen(options, passphrase = '') {
  const directory = mkdtempSync(path.join(tmpdir(), 'paguro-key-'));
  const keyPath = path.join(directory, 'key');
  try {
    execFileSync('ssh-keygen', [
      '-q',
      '-f',
      keyPath,
      '-C',
      'ana@laptop',
      '-N',
      passphrase,
      ...options.split(' '),
    ]);
    return {
      keyText: readFileSync(keyPath, 'utf8'),
      publicKey: readFileSync(`${keyPath}.pub`, 'utf8').trim(),
      fingerprint: execFileSync('ssh-keygen', ['-lf', `${keyPath}.pub`], {
        encoding: 'utf8',
      }).split(' ')[1],
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

const generatePkcs8 = (type, options = {}, passphrase?) =>
  generateKeyPairSync(type, options).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
    cipher: passphrase && 'aes-256-cbc',
    passphrase,
  });

/** Written by PuTTYgen 0.78 for these tests. */
const readFixture = name =>
  readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');

const readPuttyFixture = name => ({
  keyText: readFixture(`${name}.ppk`),
  publicKey: readFixture(`${name}.pub`),
});

test.each([
  ['encrypted OpenSSH Ed25519', () => runSshKeygen('-t ed25519', PASSPHRASE)],
  [
    'AES-GCM OpenSSH RSA',
    () =>
      runSshKeygen('-t rsa -b 2048 -a 2 -Z aes256-gcm@openssh.com', PASSPHRASE),
  ],
  ['OpenSSH ECDSA P-521', () => runSshKeygen('-t ecdsa -b 521')],
  ['PEM RSA', () => runSshKeygen('-t rsa -b 2048 -m PEM')],
  ['encrypted PEM ECDSA', () => runSshKeygen('-t ecdsa -m PEM', PASSPHRASE)],
  [
    'encrypted PKCS#8 RSA',
    () => runSshKeygen('-t rsa -b 2048 -m PKCS8', PASSPHRASE),
  ],
  ['PKCS#8 ECDSA P-384', () => runSshKeygen('-t ecdsa -b 384 -m PKCS8')],
  ['PKCS#8 Ed25519', () => ({ keyText: generatePkcs8('ed25519') })],
  ['PuTTY 3 Ed25519', () => readPuttyFixture('ed25519-v3')],
  ['PuTTY 3 RSA', () => readPuttyFixture('rsa-v3')],
  ['PuTTY 2 ECDSA', () => readPuttyFixture('ecdsa-v2')],
  ['encrypted PuTTY 2 Ed25519', () => readPuttyFixture('ed25519-v2-encrypted')],
])('%s logs in', async (_format, createKey) => {
  const { keyText, publicKey } = createKey();
  const server = await startServer();
  const app = await launchApp();

  const key = await app.keys.importKey({
    label: 'imported',
    keyText,
    passphrase: PASSPHRASE,
  });
  server.authorizePublicKey(publicKey ?? key.publicKey);
  const lease = await app.logIn(
    await app.addHost(server, {
      authMethod: 'key',
      keyId: key.id,
      password: '',
    }),
  );

  expect(await runEcho(lease)).toBe('hello');
});

test('the public key and fingerprint match ssh-keygen', async () => {
  const { keyText, publicKey, fingerprint } = runSshKeygen('-t ed25519');

  expect(await importKeyPair(keyText)).toMatchObject({
    type: 'ed25519',
    publicKey,
    fingerprintSha256: fingerprint,
  });
});

test('Ed25519 seeds with zero bytes at either end keep their public key', async () => {
  const pkcs8Prefix = Buffer.from('302e020100300506032b657004220420', 'hex');
  const seeds = fc.array(fc.constantFrom(0, 0, 0x80, 0xff, 0x17), {
    minLength: 32,
    maxLength: 32,
  });

  await fc.assert(
    fc.asyncProperty(seeds, async seed => {
      const key = createPrivateKey({
        key: Buffer.concat([pkcs8Prefix, Buffer.from(seed)]),
        format: 'der',
        type: 'pkcs8',
      });
      const converted = await importKeyPair(
        key.export({ type: 'pkcs8', format: 'pem' }),
      );
      const { publicKey } = await importKeyPair(converted.privateKey);
      expect(
        createPublicKey(utils.parseKey(publicKey).getPublicPEM()).equals(
          createPublicKey(key),
        ),
      ).toBe(true);
    }),
    { seed: 25519, numRuns: 600 },
  );
});

const PASTE_CHANGES = [
  text => text.replace(/\n/g, '\r\n'),
  text => text.replace(/^/gm, '    '),
  text => text.replace(/$/gm, ' \t'),
  text => `\ufeff${text}\u200b`,
  text => text.replace(/\r?\n/g, ' '),
  text => text.replace(/\r?\n/g, ''),
  text => text.replace(/\r?\n/g, '\\n'),
  text => text.replace(/\n/g, '\n\n'),
  text => text.replace(/--/g, '—'),
  text => `$ cat id_key\n\`\`\`\n${text}\n\`\`\`\n$ `,
];

test.each([
  ['OpenSSH', () => runSshKeygen('-t ed25519').keyText],
  ['encrypted PEM', () => runSshKeygen('-t ecdsa -m PEM', PASSPHRASE).keyText],
  ['PKCS#8', () => generatePkcs8('ed25519')],
  ['PuTTY', () => readFixture('ed25519-v2-encrypted.ppk')],
])(
  '%s text gives the same key however a paste changed it',
  async (_format, createKeyText) => {
    const keyText = createKeyText();
    const expected = await importKeyPair(keyText, PASSPHRASE);

    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(PASTE_CHANGES), async changes => {
        const pastedText = changes.reduce(
          (text, applyChange) => applyChange(text),
          keyText,
        );
        expect(await importKeyPair(pastedText, PASSPHRASE)).toEqual(expected);
      }),
      { seed: 64, numRuns: 100 },
    );
  },
);

describe.each([
  ['OpenSSH', () => runSshKeygen('-t ed25519 -a 2', PASSPHRASE).keyText],
  ['PEM', () => runSshKeygen('-t ecdsa -m PEM', PASSPHRASE).keyText],
  ['PKCS#8', () => generatePkcs8('ed25519', {}, PASSPHRASE)],
  ['PuTTY', () => readFixture('ed25519-v2-encrypted.ppk')],
])('an encrypted %s key', (_format, createKeyText) => {
  test.each([
    ['', 'keyNeedsPassphrase'],
    ['wrong', 'keyWrongPassphrase'],
  ])('with passphrase %j is refused as %s', async (passphrase, code) => {
    await expect(
      importKeyPair(createKeyText(), passphrase),
    ).rejects.toMatchObject({ code });
  });
});

test.each([
  ['a .pub file', 'keyIsPublic', () => runSshKeygen('-t ecdsa').publicKey],
  [
    'a PEM public key',
    'keyIsPublic',
    () =>
      generateKeyPairSync('ed25519').publicKey.export({
        type: 'spki',
        format: 'pem',
      }),
  ],
  [
    'a certificate',
    'keyIsCertificate',
    () => 'ssh-ed25519-cert-v01@openssh.com AAAAIHNzaC1lZDI1NTE5',
  ],
  [
    'a PGP key',
    'keyIsPgp',
    () =>
      '-----BEGIN PGP PRIVATE KEY BLOCK-----\n\nlFgE\n-----END PGP PRIVATE KEY BLOCK-----',
  ],
  [
    'an SSH.com key',
    'keyIsSshCom',
    () =>
      '---- BEGIN SSH2 ENCRYPTED PRIVATE KEY ----\nP2/56w\n---- END SSH2 ENCRYPTED PRIVATE KEY ----',
  ],
  [
    'an encrypted PuTTY 3 key',
    'keyPuttyEncrypted',
    () => readFixture('ed25519-v3-encrypted.ppk'),
  ],
  [
    'a security key handle',
    'keyNeedsHardware',
    () =>
      encodeOpenSshKey(
        {
          publicKeyBlob: encodeStrings(['sk-ssh-ed25519@openssh.com']),
          privateFields: [],
        },
        '',
      ),
  ],
  [
    'a DSA key',
    'keyTypeUnsupported',
    () => generatePkcs8('dsa', { modulusLength: 1024 }),
  ],
  [
    'a secp256k1 key',
    'keyTypeUnsupported',
    () => generatePkcs8('ec', { namedCurve: 'secp256k1' }),
  ],
  [
    'a ChaCha20 key',
    'keyCipherUnsupported',
    () =>
      runSshKeygen(
        '-t ed25519 -a 2 -Z chacha20-poly1305@openssh.com',
        PASSPHRASE,
      ).keyText,
  ],
  [
    'a key with 257 KDF rounds',
    'keyCipherUnsupported',
    () => runSshKeygen('-t ed25519 -a 257', PASSPHRASE).keyText,
  ],
  [
    'a key cut short',
    'keyDamaged',
    () => runSshKeygen('-t ed25519').keyText.slice(0, 200),
  ],
  [
    'a key with a line missing',
    'keyDamaged',
    () =>
      runSshKeygen('-t ed25519').keyText.split('\n').toSpliced(3, 1).join('\n'),
  ],
  ['a password', 'keyNotRecognized', () => 'hunter2'],
  ['a megabyte of text', 'keyTooLarge', () => 'x'.repeat(1_000_000)],
])('%s is refused as %s', async (_input, code, createText) => {
  await expect(importKeyPair(createText(), PASSPHRASE)).rejects.toMatchObject({
    code,
  });
});

test('a key that is already on the device is refused by its name', async () => {
  const { keyText } = runSshKeygen('-t ed25519');
  const { keys } = await launchApp();
  await keys.importKey({ label: 'Laptop', keyText });

  await expect(
    keys.importKey({ label: 'Again', keyText }),
  ).rejects.toMatchObject({
    code: 'keyAlreadyImported',
    params: { label: 'Laptop' },
  });
});

test('the copy of a picked key file is deleted', async () => {
  const { keys, platform } = await launchApp();
  platform.controls.queuePickedFiles([
    { name: 'id_ed25519', content: 'key text' },
  ]);
  const pickFiles = jest.spyOn(platform.pickers, 'pickFiles');

  expect(await keys.pickKeyFile()).toEqual({
    name: 'id_ed25519',
    text: 'key text',
  });

  const [file] = await pickFiles.mock.results[0].value;
  expect(await platform.deviceFiles.getFileSize(file.path)).toBeNull();
});

test('deleting a key erases its secret', async () => {
  const { keys, secrets } = await launchApp();
  const key = await keys.generateKey('Phone');

  await keys.deleteKey(key.id);

  expect(await secrets.getSecret('privateKey', key.id)).toBeNull();
});

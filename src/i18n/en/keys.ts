export const keys = {
  title: 'SSH keys',
  emptyTitle: 'No keys yet',
  emptyMessage:
    'A key logs you in without a password. Generate one here or import one that you already use.',
  generate: 'Generate key',
  generateDescription: 'A new Ed25519 key for this device',
  generateConfirm: 'Generate',
  import: 'Import key',
  importDescription: 'Paste one or choose its file',
  importConfirm: 'Import',
  imported: 'Key imported',
  defaultImportName: 'Imported key',
  listTitle: 'On this device',
  listFooter:
    'Private keys stay in this device’s secure storage and are never synced.',
  unused: 'Not in use',
  hostCount_one: 'Used by {{count}} host',
  hostCount_other: 'Used by {{count}} hosts',
  usedBy: 'Used by: {{names}}',
  privateKeyMissing: 'Private key missing',
  privateKeyMissingMessage:
    'The private key is no longer on this device, so it cannot log you in. Import it again, or delete it and generate a new one.',
  fingerprint: 'Fingerprint',
  publicKey: 'Public key',
  publicKeyHint: 'Add this line to ~/.ssh/authorized_keys on the server.',
  copyPublicKey: 'Copy public key',
  copyPublicKeyOf: 'Copy public key of {{label}}',
  renameTitle: 'Rename key',
  deleteTitle: 'Delete “{{label}}”?',
  deleteMessage:
    'The private key is erased from this device. This cannot be undone.',
  deleteMessageInUse:
    'These hosts use it and will ask for another key: {{names}}. This cannot be undone.',
  privateKey: 'Private key',
  privateKeyHint:
    'Ed25519, RSA or ECDSA, in OpenSSH, PEM, PKCS#8 or PuTTY format.',
  paste: 'Paste',
  chooseFile: 'Choose file',
  passphrase: 'Passphrase',
  passphraseHint:
    'Only if the key has one. You enter it once, and it is not kept.',
  unlocking: 'Unlocking the key. Paguro may not respond for several seconds.',
};

export const keysErrors = {
  keyNotFound: 'This key no longer exists.',
  keyDamaged:
    'This key is incomplete or damaged. Copy the whole file again, including its first and last lines.',
  keyTextRequired: 'Paste a private key or choose its file.',
  keyNameRequired: 'Enter a name for the key.',
  keyNeedsPassphrase: 'This key is protected. Enter its passphrase.',
  keyWrongPassphrase:
    'Wrong passphrase. Enter the one that protects this key, not the server’s password.',
  keyIsPublic:
    'This is a public key. Use its private half: usually the file with the same name, without .pub.',
  keyIsCertificate:
    'This is a certificate, not a private key. Use the key file that goes with it.',
  keyIsPgp:
    'This is a PGP key, not an SSH key. Use a file from ~/.ssh, or generate a new key.',
  keyIsSshCom:
    'This key is in the SSH.com format. Convert it with “ssh-keygen -i -f FILE” and import the result.',
  keyPuttyEncrypted:
    'Paguro cannot unlock version 3 PuTTY keys. In PuTTYgen, choose Conversions, then Export OpenSSH key, and import that file.',
  keyNeedsHardware:
    'This key works only with its hardware security key, which Paguro cannot use. Generate a new key here.',
  keyTypeUnsupported:
    'Keys of type {{algorithm}} are not supported. Use an Ed25519, RSA or ECDSA key, or generate a new one.',
  keyCipherUnsupported:
    'Paguro cannot unlock this key ({{cipher}}, {{rounds}} rounds). Run “ssh-keygen -p -a 16 -Z aes256-ctr -f FILE” on a copy and import that.',
  keyNotRecognized:
    'This is not a private key. A key starts with “-----BEGIN” or “PuTTY-User-Key-File”, in a plain UTF-8 text file.',
  keyTooLarge:
    'This is over 64 KB, too large to be a key. Use the key file itself, such as id_ed25519.',
  keyAlreadyImported: 'You already have this key, named “{{label}}”.',
};

export const sync = {
  title: 'Sync',
  account: 'Sync account',
  open: 'Open',
  explanation:
    'Hosts, groups, settings, snippets and each server’s agent are encrypted on this device before they are sent. Passwords and keys are never synced.',
  unavailableMessage:
    'This build of Paguro has no sync service. Everything else works, and your data stays on this device.',
  email: 'Email',
  password: 'Password',
  signIn: 'Sign in',
  createAccount: 'Create account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of sync?',
  signOutMessage:
    'Everything stays on this device. Changes that have not been sent wait until you sign in to this account again.',
  enable: 'Sync this device',
  encryption: 'Encryption',
  passphrase: 'Passphrase',
  confirmPassphrase: 'Repeat passphrase',
  forgotPassphrase: 'Forgot passphrase',
  passphraseModes: {
    create: {
      message:
        'Choose a passphrase to encrypt your data. You will enter it once on each device. Nobody can recover it for you.',
      submit: 'Start syncing',
    },
    unlock: {
      message: 'Enter the passphrase that you chose for this account.',
      submit: 'Start syncing',
    },
    unlockAfterReset: {
      message:
        'Sync was reset on another device. Enter the new passphrase. Nothing on this device was lost.',
      submit: 'Start syncing',
    },
    reset: {
      message:
        'A reset erases the synced data and uploads what is on this device, under a new passphrase. Your other devices keep their data and will ask for it.',
      submit: 'Reset sync data',
    },
  },
  phases: {
    unavailable: 'Sync is unavailable',
    signedOut: 'Not signed in',
    needsPro: 'Sync needs Pro',
    off: 'Sync is off',
    signInAgain: 'Sync stopped. Sign in again.',
    failed: 'Sync stopped',
    connecting: 'Connecting…',
    needsNewPassphrase: 'Sync needs a passphrase',
    needsPassphrase: 'Sync needs your passphrase',
    passphraseChanged: 'Sync needs the new passphrase',
    syncing: 'Syncing…',
    synced: 'Up to date',
    paused: 'Sync paused',
  },
  pendingCount_one: '{{count}} change is waiting',
  pendingCount_other: '{{count}} changes are waiting',
  newerVersionCount_one:
    '{{count}} item comes from a newer Paguro. Update the app to get it.',
  newerVersionCount_other:
    '{{count}} items come from a newer Paguro. Update the app to get them.',
  oversizedCount_one:
    '{{count}} item is too large to sync and stays on this device.',
  oversizedCount_other:
    '{{count}} items are too large to sync and stay on this device.',
  foreignCount_one:
    '{{count}} item on this device belongs to another account and is not synced with this one.',
  foreignCount_other:
    '{{count}} items on this device belong to another account and are not synced with this one.',
  adopt: 'Add to this account',
};

export const syncErrors = {
  syncEmailInvalid: 'Enter an email address such as ana@example.com.',
  syncPasswordRequired: 'Enter a password.',
  syncEmailInUse: 'This email already has an account. Sign in instead.',
  syncWrongCredentials: 'The email or the password is wrong.',
  syncWeakPassword: 'Choose a password of at least 6 characters.',
  syncUnreachable:
    'The sync service could not be reached. Check your connection and try again.',
  syncRefused: 'The sync service refused: {{detail}}',
  syncWrongPassphrase: 'Wrong passphrase. Nothing was changed.',
  syncPassphraseTooShort: 'Use at least 8 characters.',
  syncPassphraseMismatch: 'The two passphrases differ.',
  syncPassphraseConflict:
    'Another device has just set a passphrase. Enter that one.',
  syncKeyDocumentUnreadable:
    'This version cannot read the account’s data. Update Paguro, or reset sync under Forgot passphrase.',
};

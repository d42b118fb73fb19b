export const lock = {
  title: 'Paguro is locked',
  message: 'Use your face, fingerprint or device passcode.',
  unlock: 'Unlock',
  unlockReason: 'Unlock Paguro',
  usePasscode: 'Enter Passcode',
  setting: {
    label: 'Biometric lock',
    description: 'On launch and after a minute away',
    confirmTitle: 'Turn on the lock?',
    confirmMessage:
      'Your saved passwords and keys will depend on this device’s passcode. You can change the passcode or add a fingerprint, but if you remove the passcode they are lost. To keep them, turn the lock off before you remove it.',
    confirm: 'Turn on',
    enableReason: 'Turn on the lock',
    disableReason: 'Turn off the lock',
  },
  reset: {
    start: 'Reset the lock',
    title: 'Reset the lock?',
    message:
      'This erases every saved password, private key and API key, and turns the lock off. Your hosts, chats and drafts stay.',
    confirm: 'Erase and continue',
  },
  companion: 'Hermit crab',
  crash: {
    title: 'This screen stopped working',
    message: 'Your sessions are still open and your saved data is safe.',
    action: 'Back to Hosts',
  },
};

export const lockErrors = {
  lockCancelled: 'Authentication was cancelled.',
  lockNeedsPasscode:
    'Set a passcode in your device’s settings, then turn on the lock.',
  lockKeyUnavailable:
    'The device did not release your saved passwords and keys. Try again. If you removed the device passcode, reset the lock.',
  secretUnreadable:
    'A saved password or key can no longer be read. Enter or import it again.',
  pickedImageUnsupported:
    'This image format is not supported. Choose a photo or a screenshot.',
};

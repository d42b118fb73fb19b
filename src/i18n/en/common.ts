export const common = {};

export const commonErrors = {
  unexpected: 'Something went wrong: {{detail}}',
  storageWriteFailed:
    'Could not save on this device. Free up some space and try again.',
};

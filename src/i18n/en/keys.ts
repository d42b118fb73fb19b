export const keys = {};

export const keysErrors = {
  keyNotFound: 'This key no longer exists.',
  keyDamaged:
    'This key is incomplete or damaged. Copy the whole file again, including its first and last lines.',
};

export const hosts = {};

export const hostsErrors = {
  hostNotFound: 'This host has been deleted.',
  hostReadOnly:
    'The free plan covers your two most recently used hosts. Subscribe to use this one again.',
  hostLimitReached: 'The free plan holds two hosts. Subscribe to add more.',
  groupNameInvalid: 'Enter a name of up to {{max}} characters.',
  groupNameDuplicate: 'There is already a group called “{{name}}”.',
};

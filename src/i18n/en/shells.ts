export const shells = {};

export const shellsErrors = {};

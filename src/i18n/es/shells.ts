import type * as en from '../en/shells';

export const shells: typeof en.shells = {};

export const shellsErrors: typeof en.shellsErrors = {};

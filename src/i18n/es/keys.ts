import type * as en from '../en/keys';

export const keys: typeof en.keys = {};

export const keysErrors: typeof en.keysErrors = {};

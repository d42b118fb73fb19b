import type * as en from '../en/sync';

export const sync: typeof en.sync = {};

export const syncErrors: typeof en.syncErrors = {};

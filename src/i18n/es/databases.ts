import type * as en from '../en/databases';

export const databases: typeof en.databases = {};

export const databasesErrors: typeof en.databasesErrors = {};

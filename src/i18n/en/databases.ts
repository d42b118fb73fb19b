export const databases = {};

export const databasesErrors = {};

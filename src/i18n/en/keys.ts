export const keys = {};

export const keysErrors = {};

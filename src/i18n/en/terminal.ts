export const terminal = {};

export const terminalErrors = {};

import type * as en from '../en/terminal';

export const terminal: typeof en.terminal = {};

export const terminalErrors: typeof en.terminalErrors = {};

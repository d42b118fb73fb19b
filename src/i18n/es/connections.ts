import type * as en from '../en/connections';

export const connections: typeof en.connections = {};

export const connectionsErrors: typeof en.connectionsErrors = {};

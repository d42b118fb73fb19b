export const connections = {};

export const connectionsErrors = {};

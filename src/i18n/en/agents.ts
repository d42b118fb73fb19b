export const agents = {};

export const agentsErrors = {};

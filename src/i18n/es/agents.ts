import type * as en from '../en/agents';

export const agents: typeof en.agents = {};

export const agentsErrors: typeof en.agentsErrors = {};

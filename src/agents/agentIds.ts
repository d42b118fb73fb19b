import { z } from 'zod';

export const agentIdSchema = z.enum(['agentA', 'agentB']);
export const agentModeSchema = z.enum(['projectWrite', 'readOnly']);

export type AgentId = z.infer<typeof agentIdSchema>;
export type AgentMode = z.infer<typeof agentModeSchema>;

export const AGENT_IDS = agentIdSchema.options;
export const AGENT_MODES = agentModeSchema.options;

import { z } from 'zod';
import { instructionSchema } from '../transcript/items';

export const LOG_VERSION = 1;

/** The lines that Paguro adds to a chat's log, around the CLI's own. */
export const logRecordSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('paguro.log'),
    version: z.number(),
    id: z.string(),
  }),
  z.object({
    type: z.literal('paguro.runStarted'),
    instruction: instructionSchema,
    startedAt: z.number(),
    projectDirectory: z.string(),
    /** The session that the run resumes. */
    sessionId: z.guid().nullable(),
  }),
  z.object({
    type: z.literal('paguro.runEnded'),
    runId: z.string(),
    /** `null` if the run's processes vanished, as in a reboot. */
    exitCode: z.number().nullable(),
    isStopped: z.boolean(),
    durationSeconds: z.number().nullable(),
    /** The end of stderr. POSIX tools can write hex, but not JSON strings. */
    stderrHex: z.string(),
  }),
]);

type LogRecord = z.infer<typeof logRecordSchema>;
export type RunStartedRecord = Extract<
  LogRecord,
  { type: 'paguro.runStarted' }
>;
export type RunEndedRecord = Extract<LogRecord, { type: 'paguro.runEnded' }>;

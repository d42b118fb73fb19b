import type {
  AgentAction,
  AgentQuestion,
  AgentTask,
  ChangedFile,
  RunFailure,
} from './items';

/** What a line of either CLI's output means for the transcript. */
export type AgentEvent =
  | { type: 'sessionStarted'; sessionId: string }
  | { type: 'replyDelta'; text: string }
  /** Replaces the text streamed so far. */
  | { type: 'replyCompleted'; text: string }
  | { type: 'stepStarted'; stepId: string; action: AgentAction }
  | {
      type: 'stepEnded';
      stepId: string;
      isError: boolean;
      output: string;
      diff?: string;
      changedFiles?: ChangedFile[];
    }
  | { type: 'tasksReplaced'; tasks: AgentTask[] }
  | { type: 'taskChanged'; task: Pick<AgentTask, 'id'> & Partial<AgentTask> }
  | { type: 'taskDeleted'; taskId: string }
  | {
      type: 'requestOpened';
      requestId: string;
      stepId: string;
      action: AgentAction;
      questions: AgentQuestion[];
      /** The tool's input, which the answer has to repeat. */
      input: Record<string, unknown>;
    }
  | {
      type: 'requestClosed';
      requestId: string;
      status: 'allowed' | 'denied' | 'expired';
      answersByQuestion?: Record<string, string>;
    }
  /** Overridden by a later `turnCompleted`, since a CLI can recover. */
  | { type: 'turnFailed'; failure: RunFailure }
  | { type: 'turnCompleted' };

export function createAction(
  kind: AgentAction['kind'],
  title: string,
  { detail = '', diff = '' } = {},
): AgentAction {
  return { kind, title, detail, diff };
}

export function createThinkingEvents(
  stepId: string,
  text: string,
): AgentEvent[] {
  return text.trim() === ''
    ? []
    : [
        { type: 'stepStarted', stepId, action: createAction('thinking', '') },
        { type: 'stepEnded', stepId, isError: false, output: text },
      ];
}

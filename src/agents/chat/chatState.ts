import { shallow } from 'zustand/vanilla/shallow';
import type { ChatActivity } from '../memory/records';
import type { AgentTask } from '../transcript/items';
import type { ChatState } from '../types';
import type { LoadedChatContext } from './LoadedChatContext';
import { EMPTY_DRAFT } from './Outbox';

type Sources = Pick<LoadedChatContext, 'transcript' | 'outbox'>;

const NO_TASKS: AgentTask[] = [];

export const INITIAL_CHAT_STATE: ChatState = {
  isLoaded: false,
  items: [],
  hasEarlierItems: false,
  queuedInstructions: [],
  draft: EMPTY_DRAFT,
  activeRun: null,
  stoppingRunIds: [],
  answeringItemIds: [],
  isCatchingUp: false,
  isReadingBacklog: false,
  error: null,
};

/** Unchanged fields keep their identity, so that a key press renders only the composer. */
export function computeChatState(
  previous: ChatState,
  { transcript, outbox }: Sources,
): Omit<ChatState, 'isCatchingUp' | 'isReadingBacklog' | 'error'> {
  const reuseField = <Key extends keyof ChatState>(
    key: Key,
    value: ChatState[Key],
  ) => (shallow(previous[key], value) ? previous[key] : value);
  const { run, tasks } = transcript.state;
  const { draft, queue, stoppingRunIds, answers } = outbox.omitConfirmed(
    transcript.state,
  );
  return {
    isLoaded: true,
    items: transcript.listItems(),
    hasEarlierItems: transcript.hasEarlierItems(),
    queuedInstructions: reuseField(
      'queuedInstructions',
      queue.map(entry => entry.instruction),
    ),
    draft,
    activeRun: reuseField(
      'activeRun',
      run && {
        id: run.id,
        startedAt: run.startedAt,
        tasks: run.hasTaskUpdates ? tasks : NO_TASKS,
        changedFiles: run.changedFiles,
      },
    ),
    stoppingRunIds: reuseField('stoppingRunIds', stoppingRunIds),
    answeringItemIds: reuseField(
      'answeringItemIds',
      answers.map(answer => answer.itemId),
    ),
  };
}

/** `isBlocked` means that an error keeps the chat from going on. */
export function computeActivity(
  { transcript, outbox }: Sources,
  isBlocked: boolean,
): ChatActivity {
  const { run, isUnread } = transcript.state;
  const { queue, answers, stoppingRunIds } = outbox.omitConfirmed(
    transcript.state,
  );
  if (
    run &&
    run.openRequests.length > answers.length &&
    !stoppingRunIds.includes(run.id)
  ) {
    return 'needsInput';
  }
  if (run || queue.length > 0) {
    return isBlocked ? 'needsInput' : 'working';
  }
  return isUnread ? 'unread' : 'idle';
}

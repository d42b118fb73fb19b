// These functions change `state` in place. Items, tasks and changed files are replaced instead,
// because the screen compares them by identity.
import { resolvePath } from '../../utils/remotePath';
import { stripEscapeSequences } from '../stripEscapeSequences';
import { clipText } from './clipText';
import type { AgentEvent } from './events';
import type { AgentTask, ChangedFile, ChatItem } from './items';
import type { RunState, TranscriptState } from './transcriptState';

const MAX_OUTPUT_LENGTH = 8_000;
const MAX_REPLY_LENGTH = 200_000;

type EventOfType<Type extends AgentEvent['type']> = Extract<
  AgentEvent,
  { type: Type }
>;

function findItem(
  state: TranscriptState,
  id: string | undefined,
): ChatItem | undefined {
  return state.items.find(item => item.id === id);
}

function putItem(state: TranscriptState, item: ChatItem): void {
  const index = state.items.findIndex(({ id }) => id === item.id);
  state.items[index < 0 ? state.items.length : index] = item;
}

function updateReply(
  state: TranscriptState,
  { type, text }: EventOfType<'replyDelta' | 'replyCompleted'>,
): void {
  const reply = state.items
    .filter(item => item.type === 'reply')
    .find(item => item.isStreaming);
  const newText = type === 'replyDelta' ? (reply?.text ?? '') + text : text;
  if (reply || newText.trim() !== '') {
    putItem(state, {
      type: 'reply',
      id: reply?.id ?? `reply:${state.nextItemNumber++}`,
      text: clipText(newText, MAX_REPLY_LENGTH),
      isStreaming: type === 'replyDelta',
    });
  }
}

function startStep(
  state: TranscriptState,
  run: RunState,
  { stepId, action }: EventOfType<'stepStarted'>,
): void {
  const id = `${run.id}:${stepId}`;
  if (!findItem(state, id)) {
    state.items.push({
      type: 'step',
      id,
      action: {
        kind: action.kind,
        title: clipText(action.title, MAX_OUTPUT_LENGTH),
        detail: clipText(action.detail, MAX_OUTPUT_LENGTH),
        diff: clipDiff(action.diff),
      },
      status: 'running',
      output: '',
      isClipped: false,
    });
  }
}

/** Keeps whole lines from the start, so that the result is still a diff. */
function clipDiff(diff: string): string {
  return diff.length <= MAX_OUTPUT_LENGTH
    ? diff
    : `${diff.slice(0, diff.lastIndexOf('\n', MAX_OUTPUT_LENGTH) + 1)} …`;
}

function addChangedFile(
  files: ChangedFile[],
  file: ChangedFile,
): ChangedFile[] {
  const previous = files.find(({ path }) => path === file.path);
  const otherFiles = files.filter(other => other !== previous);
  if (previous?.change === 'added') {
    return file.change === 'deleted' ? otherFiles : files;
  }
  const change = previous && file.change === 'added' ? 'modified' : file.change;
  return [...otherFiles, { path: file.path, change }];
}

function endStep(
  state: TranscriptState,
  run: RunState,
  event: EventOfType<'stepEnded'>,
): void {
  const { stepId, isError, output, diff, changedFiles = [] } = event;
  const step = findItem(state, `${run.id}:${stepId}`);
  if (step?.type === 'step' && step.status === 'running') {
    putItem(state, {
      ...step,
      action: diff ? { ...step.action, diff: clipDiff(diff) } : step.action,
      status: isError ? 'failed' : 'completed',
      output: stripEscapeSequences(clipText(output, MAX_OUTPUT_LENGTH)),
      isClipped: output.length > MAX_OUTPUT_LENGTH,
    });
  }
  if (!isError) {
    run.changedFiles = changedFiles
      .map(file => ({
        ...file,
        path: resolvePath(run.projectDirectory, file.path),
      }))
      .reduce(addChangedFile, run.changedFiles);
  }
  // A request can end without an answer in the log, as when a hook on the server decides it.
  const request = run.openRequests.find(open => open.stepId === stepId);
  if (request) {
    closeRequest(state, run, {
      requestId: request.requestId,
      status: isError ? 'expired' : 'allowed',
    });
  }
}

function openRequest(
  state: TranscriptState,
  run: RunState,
  { requestId, stepId, action, questions, input }: EventOfType<'requestOpened'>,
): void {
  const itemId = `${run.id}:request:${requestId}`;
  run.openRequests.push({ itemId, requestId, stepId, input });
  // Not clipped: the user has to see all that they approve.
  putItem(state, {
    type: 'request',
    id: itemId,
    requestId,
    action,
    questions,
    status: 'pending',
    answers: [],
  });
}

function closeRequest(
  state: TranscriptState,
  run: RunState,
  {
    requestId,
    status,
    answersByQuestion,
  }: Omit<EventOfType<'requestClosed'>, 'type'>,
): void {
  const request = run.openRequests.find(open => open.requestId === requestId);
  const item = findItem(state, request?.itemId);
  run.openRequests = run.openRequests.filter(
    open => open.requestId !== requestId,
  );
  if (item?.type === 'request') {
    const answers = answersByQuestion
      ? item.questions.map(({ question }) => answersByQuestion[question] ?? '')
      : [];
    putItem(state, { ...item, status, answers });
  }
}

function updateTasks(
  tasks: AgentTask[],
  event: EventOfType<'tasksReplaced' | 'taskChanged' | 'taskDeleted'>,
): AgentTask[] {
  if (event.type === 'tasksReplaced') {
    return event.tasks;
  }
  if (event.type === 'taskDeleted') {
    return tasks.filter(task => task.id !== event.taskId);
  }
  const { id, text, status } = event.task;
  if (text !== undefined && !tasks.some(task => task.id === id)) {
    return [...tasks, { id, text, status: status ?? 'pending' }];
  }
  return tasks.map(task =>
    task.id === id
      ? { id, text: text ?? task.text, status: status ?? task.status }
      : task,
  );
}

export function applyAgentEvent(
  state: TranscriptState,
  run: RunState,
  event: AgentEvent,
): void {
  switch (event.type) {
    case 'sessionStarted':
      state.sessionId = event.sessionId;
      break;
    case 'replyDelta':
    case 'replyCompleted':
      updateReply(state, event);
      break;
    case 'stepStarted':
      startStep(state, run, event);
      break;
    case 'stepEnded':
      endStep(state, run, event);
      break;
    case 'tasksReplaced':
    case 'taskChanged':
    case 'taskDeleted':
      state.tasks = updateTasks(state.tasks, event);
      run.hasTaskUpdates = true;
      break;
    case 'requestOpened':
      openRequest(state, run, event);
      break;
    case 'requestClosed':
      closeRequest(state, run, event);
      break;
    case 'turnFailed':
      run.isCompleted = false;
      run.failure = {
        reason: event.failure.reason,
        detail: clipText(event.failure.detail, MAX_OUTPUT_LENGTH),
      };
      break;
    case 'turnCompleted':
      run.isCompleted = true;
      run.failure = null;
      break;
  }
}

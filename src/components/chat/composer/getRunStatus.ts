import type { ChatState } from '../../../agents/types';

/** Returns a key of the `chat.status` translations, or `null` for an idle chat. */
export function getRunStatus(state: ChatState, isConnected: boolean) {
  const { activeRun, queuedInstructions, stoppingRunIds, answeringItemIds } =
    state;
  const runId = activeRun?.id ?? queuedInstructions[0]?.id;
  if (!runId) {
    return null;
  }
  if (stoppingRunIds.includes(runId)) {
    return isConnected ? 'stopping' : 'stopsOnReconnect';
  }
  if (!activeRun) {
    if (state.error) {
      return 'blocked';
    }
    return isConnected ? 'sending' : 'sendsOnReconnect';
  }
  const needsInput = state.items.some(
    item =>
      item.type === 'request' &&
      item.status === 'pending' &&
      !answeringItemIds.includes(item.id),
  );
  if (needsInput) {
    return 'needsInput';
  }
  if (!isConnected) {
    return 'detached';
  }
  return state.isCatchingUp ? 'catchingUp' : 'working';
}

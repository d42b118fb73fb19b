import type { ChatState } from '../../agents/types';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useChatState, useChatView } from './ChatViewContext';

function getRunStatus(state: ChatState, isConnected: boolean) {
  const { activeRun, queuedInstructions, stoppingRunIds, answeringItemIds } =
    state;
  const runId = activeRun?.id ?? queuedInstructions[0]?.id;
  if (!runId) {
    // Not `isCatchingUp`, which would flash for a round trip whenever an idle chat opens.
    return state.isReadingBacklog ? 'catchingUp' : null;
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
    return answeringItemIds.length > 0 ? 'sendsOnReconnect' : 'detached';
  }
  return state.isCatchingUp ? 'catchingUp' : 'working';
}

/** Returns a key of the `chat.status` translations, or `null` for an idle chat. */
export function useRunStatus() {
  const { hostId } = useChatView();
  const isConnected = useConnectionStatus(hostId).state === 'connected';
  return useChatState(state => getRunStatus(state, isConnected));
}

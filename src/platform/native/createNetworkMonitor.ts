import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createEmitter } from '../../utils/emitter';
import type { NetworkMonitor } from '../device';

/** Leaves out details such as signal strength, for which NetInfo also fires. */
function getNetworkId({ type, isConnected, details }: NetInfoState): string {
  const ipAddress = details && 'ipAddress' in details ? details.ipAddress : '';
  return `${type} ${isConnected} ${ipAddress}`;
}

export function createNetworkMonitor(): NetworkMonitor {
  const emitter = createEmitter<boolean>();
  let currentState: NetInfoState | undefined;
  const isConnected = () => currentState?.isConnected !== false;

  // By default NetInfo polls a Google address. A server on the local network needs no internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    const hasChanged = currentState
      ? getNetworkId(currentState) !== getNetworkId(state)
      : state.isConnected === false;
    currentState = state;
    if (hasChanged) {
      emitter.emit(isConnected());
    }
  });

  return { isConnected, subscribe: emitter.subscribe };
}

import NativeClipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  AccessibilityInfo,
  AppState,
  Linking,
  type AppStateStatus,
} from 'react-native';
import { getVersion, isTablet } from 'react-native-device-info';
import type {
  AppLifecycle,
  Clipboard,
  Device,
  LifecycleState,
} from '../device';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const lifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};

export const clipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: async text => NativeClipboard.setString(text),
};

export const device: Device = {
  isTablet: isTablet(),
  locale: Intl.DateTimeFormat().resolvedOptions().locale,
  appVersion: getVersion(),
  setKeepAwake: enabled =>
    enabled ? activateKeepAwake() : deactivateKeepAwake(),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  openSystemBrowser: url => Linking.openURL(url),
};

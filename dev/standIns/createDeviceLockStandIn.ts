import type { DeviceLock, ScreenPrivacy } from '../../src/platform/security';
import { AppError } from '../../src/utils/errors';

const PROTECTED_KEY_ITEM = 'dev.deviceLock.protectedKey';
const PASSCODE_REMOVED_ITEM = 'dev.deviceLock.passcodeRemoved';

interface Options {
  /** The state of the device, which outlives the app. */
  deviceState: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;
  /** Resolves to `false` if the user cancels. */
  showPrompt(reason: string): Promise<boolean>;
  clearFocus(): void;
}

export function createDeviceLockStandIn({
  deviceState,
  showPrompt,
  clearFocus,
}: Options) {
  const promptReasons: string[] = [];
  let isHiddenInAppSwitcher = false;

  const hasPasscode = async () => !deviceState.getItem(PASSCODE_REMOVED_ITEM);

  async function authenticate(reason: string): Promise<void> {
    if (!(await hasPasscode())) {
      throw new Error('The device has no passcode');
    }
    promptReasons.push(reason);
    if (!(await showPrompt(reason))) {
      throw new AppError('lockCancelled', 'The system prompt was cancelled');
    }
  }

  const deviceLock: DeviceLock = {
    hasPasscode,
    authenticate,
    async writeProtectedKey(key, reason) {
      // As on a phone, the previous key is gone before the prompt appears.
      deviceState.removeItem(PROTECTED_KEY_ITEM);
      await authenticate(reason);
      deviceState.setItem(PROTECTED_KEY_ITEM, key);
    },
    async readProtectedKey(reason) {
      const key = deviceState.getItem(PROTECTED_KEY_ITEM);
      if (key !== null) {
        await authenticate(reason);
      }
      return key;
    },
    deleteProtectedKey: async () => deviceState.removeItem(PROTECTED_KEY_ITEM),
  };

  const screenPrivacy: ScreenPrivacy = {
    clearFocus,
    setHiddenInAppSwitcher(isHidden) {
      isHiddenInAppSwitcher = isHidden;
    },
  };

  return {
    platform: { deviceLock, screenPrivacy },
    controls: {
      getPromptReasons: () => [...promptReasons],
      isHiddenInAppSwitcher: () => isHiddenInAppSwitcher,
      addPasscode: () => deviceState.removeItem(PASSCODE_REMOVED_ITEM),
      removePasscode() {
        deviceState.setItem(PASSCODE_REMOVED_ITEM, 'true');
        deviceState.removeItem(PROTECTED_KEY_ITEM);
      },
    },
  };
}

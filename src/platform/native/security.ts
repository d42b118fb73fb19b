import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import {
  SensitiveInfo,
  isAuthenticationCanceledError,
  type SensitiveInfoOptions,
} from 'react-native-sensitive-info';
import { createI18n } from '../../i18n/createI18n';
import { matchLanguage } from '../../i18n/languages';
import { AppError } from '../../utils/errors';
import type { DeviceLock, ScreenPrivacy, SecureStorage } from '../security';
import { device } from './device';
import NativeScreenPrivacy from './specs/NativeScreenPrivacy';

/** The library's default policy prompts on every read and is voided by a new fingerprint. */
const STORAGE_OPTIONS: SensitiveInfoOptions = {
  service: 'app.paguro.secrets',
  accessControl: 'none',
};

/** With our patch, `devicePasscode` accepts any enrolled biometric as well as the passcode. */
const PROTECTED_OPTIONS: SensitiveInfoOptions = {
  service: 'app.paguro.lock',
  accessControl: 'devicePasscode',
};
const PROTECTED_KEY_NAME = 'v1.dataKey';

const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const secureStorage: SecureStorage = {
  async getAllKeys() {
    const items = await SensitiveInfo.getAllItems(STORAGE_OPTIONS);
    return items.map(item => item.key);
  },
  async getItem(key) {
    return (await SensitiveInfo.getItem(key, STORAGE_OPTIONS))?.value ?? null;
  },
  async setItem(key, value) {
    await SensitiveInfo.setItem(key, value, STORAGE_OPTIONS);
  },
  async removeItem(key) {
    await SensitiveInfo.deleteItem(key, STORAGE_OPTIONS);
  },
};

function createCancellationError(): AppError {
  return new AppError('lockCancelled', 'The system prompt was cancelled');
}

function rethrowPromptError(error: unknown): never {
  throw isAuthenticationCanceledError(error)
    ? createCancellationError()
    : error;
}

async function readProtectedKey(reason: string): Promise<string | null> {
  const item = await SensitiveInfo.getItem(PROTECTED_KEY_NAME, {
    ...PROTECTED_OPTIONS,
    authenticationPrompt: { title: reason },
  }).catch(rethrowPromptError);
  return item?.value ?? null;
}

async function deleteProtectedKey(): Promise<void> {
  await SensitiveInfo.deleteItem(PROTECTED_KEY_NAME, PROTECTED_OPTIONS);
}

async function writeProtectedKey(key: string, reason: string): Promise<void> {
  // An earlier entry's Keystore key may have been voided by removing the passcode.
  await deleteProtectedKey();
  const { metadata } = await SensitiveInfo.setItem(PROTECTED_KEY_NAME, key, {
    ...PROTECTED_OPTIONS,
    authenticationPrompt: { title: reason },
  }).catch(rethrowPromptError);
  // The library silently substitutes another policy for one that is unavailable.
  if (metadata.accessControl !== PROTECTED_OPTIONS.accessControl) {
    await deleteProtectedKey();
    throw new Error(`Got access control "${metadata.accessControl}"`);
  }
  // Android prompts on a write. iOS prompts only on a read.
  if (Platform.OS === 'ios' && (await readProtectedKey(reason)) !== key) {
    throw new Error('The Keychain did not return the key that was written');
  }
}

export const deviceLock: DeviceLock = {
  async hasPasscode() {
    return (await biometrics.isSensorAvailable()).available;
  },
  async authenticate(reason) {
    // The library's default label is English. The prompt's other buttons are in the device's language.
    const { t } = createI18n(matchLanguage(device.locale));
    const result = await biometrics.simplePrompt({
      promptMessage: reason,
      fallbackPromptMessage: t('lock.usePasscode'),
    });
    if (!result.success) {
      throw createCancellationError();
    }
  },
  readProtectedKey,
  writeProtectedKey,
  deleteProtectedKey,
};

export const screenPrivacy: ScreenPrivacy = NativeScreenPrivacy;

import { parseStackFrames, redactError } from '../../utils/redactError';
import type { CrashReporter } from '../CrashReporter';
import NativeCrashReporter from './specs/NativeCrashReporter';

export const crashReporter: CrashReporter = {
  recordError: error =>
    NativeCrashReporter.recordError(
      error.name,
      error.message,
      parseStackFrames(error),
    ),
  log: message => NativeCrashReporter.log(message),
};

/** React Native rethrows a fatal error natively, where Crashlytics would record its message. */
export function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleError(redactError(error), isFatal),
  );
}

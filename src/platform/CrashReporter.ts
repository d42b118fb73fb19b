/** What these receive leaves the device. */
export interface CrashReporter {
  /** Takes only the result of `redactError`. */
  recordError(error: Error): void;
  /** Takes only constant text. It is attached to the next report. */
  log(message: string): void;
}

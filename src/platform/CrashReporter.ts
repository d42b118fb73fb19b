export interface CrashReporter {
  recordError(error: Error): void;
  log(message: string): void;
}

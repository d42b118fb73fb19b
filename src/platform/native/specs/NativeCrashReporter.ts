import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type StackFrame = {
  functionName: string;
  fileName: string;
  lineNumber: number;
  columnNumber: number;
};

/** Both methods do nothing in a build that has no Firebase configuration file. */
export interface Spec extends TurboModule {
  recordError(name: string, reason: string, frames: StackFrame[]): void;
  log(message: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PaguroCrashReporter');

import type { ReactNode } from 'react';
import type { CrashReporter } from '../../platform/CrashReporter';

export function ErrorBoundary({
  children,
}: {
  crashReporter: CrashReporter;
  children: ReactNode;
}) {
  return children;
}

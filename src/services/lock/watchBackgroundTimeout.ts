import type { AppLifecycle } from '../../platform/device';

const BACKGROUND_TIMEOUT_MS = 60_000;

/**
 * Calls `onTimeout` when the app returns after the timeout. Timers do not run in the background,
 * the wall clock can be set back, and the monotonic clock stops while the device sleeps, so both
 * clocks are compared.
 */
export function watchBackgroundTimeout(
  lifecycle: AppLifecycle,
  onTimeout: () => void,
): void {
  let start: { wallMs: number; monotonicMs: number } | undefined;
  lifecycle.subscribe(state => {
    if (state === 'background') {
      start ??= { wallMs: Date.now(), monotonicMs: performance.now() };
    } else if (state === 'active' && start) {
      const elapsedMs = Math.max(
        Math.abs(Date.now() - start.wallMs),
        performance.now() - start.monotonicMs,
      );
      start = undefined;
      if (elapsedMs >= BACKGROUND_TIMEOUT_MS) {
        onTimeout();
      }
    }
  });
}

// Imported by name, so that a test's fake timers do not affect polling.
import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 15;

type Falsy = false | 0 | '' | null | undefined;

/** Polls `condition` and resolves to its first truthy result. An exception rejects at once. */
export async function waitUntil<Result>(
  condition: () => Result | Falsy | Promise<Result | Falsy>,
  { timeoutMs = 30_000, description = String(condition) } = {},
): Promise<Result> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const result = await condition();
    if (result) {
      return result;
    }
    if (performance.now() > deadline) {
      throw new Error(
        `Timed out after ${timeoutMs} ms waiting for: ${description}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

import { createTaskQueue } from './createTaskQueue';

/** Runs `task` one at a time. All calls made while it runs share one further run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= enqueueTask(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}

import { createTaskQueue } from './createTaskQueue';

/** Runs task one call at a time. The calls that arrive during a run share one following run. */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const enqueueTask = createTaskQueue();
  let nextRun: Promise<Result> | null = null;
  return () => {
    nextRun ??= enqueueTask(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}

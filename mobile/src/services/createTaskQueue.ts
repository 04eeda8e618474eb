import { noop } from 'es-toolkit';

export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in the order of its calls. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(noop);
    return result;
  };
}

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

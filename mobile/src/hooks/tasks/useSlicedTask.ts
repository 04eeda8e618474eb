import { useEffect, useState } from 'react';

import { runInTimeSlices, type SlicedTask } from '../../domain/scheduling/runInTimeSlices';

/** Runs a task whenever createTask changes, and returns the result of the last one that ended. */
export function useSlicedTask<Result extends object>(
  createTask: () => SlicedTask<Result>,
): Result | undefined {
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    const controller = new AbortController();
    void runInTimeSlices(createTask(), { signal: controller.signal }).then(
      taskResult => taskResult && setResult(taskResult),
    );
    return () => controller.abort();
  }, [createTask]);

  return result;
}

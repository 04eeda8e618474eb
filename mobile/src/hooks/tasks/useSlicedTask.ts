import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { runInTimeSlices, type SlicedTask } from '../../domain/scheduling/runInTimeSlices';

/**
 * Runs a task whenever createTask changes, and returns the result of the last one that ended.
 * An error in the task goes to the error boundary, like an error in a render.
 */
export function useSlicedTask<Result extends object>(
  createTask: () => SlicedTask<Result>,
): Result | undefined {
  const [result, setResult] = useState<Result>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const controller = new AbortController();
    runInTimeSlices(createTask(), { signal: controller.signal }).then(
      taskResult => taskResult && setResult(taskResult),
      showBoundary,
    );
    return () => controller.abort();
  }, [createTask, showBoundary]);

  return result;
}

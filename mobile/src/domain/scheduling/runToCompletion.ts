import type { SlicedTask } from './runInTimeSlices';

/** Runs task without pausing. */
export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Logger } from '../Logger';

const TASK_NAME = 'tinlet-sync';
/** The shortest interval that both systems accept. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it while the entry module loads: the system unregisters a task that is undefined then. */
export function registerBackgroundTask(
  runTask: () => Promise<void>,
  logger: Logger,
): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logger.logError('runBackgroundTask', error);
      return BackgroundTaskResult.Failed;
    }
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

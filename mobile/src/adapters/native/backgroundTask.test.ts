import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

describe('registerBackgroundTask', () => {
  it('requests an interval of 15 minutes instead of the default of 12 hours', async () => {
    await registerBackgroundTask(jest.fn());

    expect(registerTaskAsync).toHaveBeenCalledWith('tinlet-sync', { minimumInterval: 15 });
  });

  it('reports a rejected task as failed', async () => {
    await registerBackgroundTask(() => Promise.reject(new Error('offline')), {
      logError: jest.fn(),
    });
    const [, executeTask] = jest.mocked(defineTask).mock.lastCall;

    expect(await executeTask()).toBe('failed');
  });
});

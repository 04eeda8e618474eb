import { mapValues, pick } from 'es-toolkit';

import { hashContent } from './createFakeFileAdapters';
import { createFakeFileStore, createFakeKeyValueStore } from './createFakeStorage';
import type { FakeSyncServer } from './createFakeSyncServer';
import { createTestDevice } from './createTestDevice';

/** `failAfter` performs the operation and then reports an error, as when a response is lost. */
export type Outcome = 'succeed' | 'failBefore' | 'failAfter';

type AsyncFunction = (...parameters: unknown[]) => Promise<unknown>;

let uuidCount = 0;

/**
 * One launch whose writes and requests each wait for completeOperation. Abandoning the launch
 * simulates a termination at that point.
 */
export function createSimulatedDevice(
  server: FakeSyncServer,
  disk = { entries: new Map<string, string>(), files: new Map<string, string>() },
) {
  const waitingOperations: ((outcome: Outcome) => void)[] = [];
  let isPaused = true;

  function pauseOperations(
    functions: Record<string, AsyncFunction>,
    { canLoseResult = false } = {},
  ) {
    return mapValues(functions, operation => async (...parameters: unknown[]) => {
      const outcome = isPaused
        ? await new Promise<Outcome>(resolve => waitingOperations.push(resolve))
        : 'succeed';
      if (outcome === 'succeed') return operation(...parameters);
      if (outcome === 'failAfter' && canLoseResult) await operation(...parameters);
      throw new Error(`simulated outcome ${outcome}`);
    });
  }

  const keyValueStore = createFakeKeyValueStore(disk.entries);
  const fileStore = createFakeFileStore(disk.files);
  const adapters = {
    device: {
      createUuid: () => `uuid-${(uuidCount += 1)}`,
      getTimeMs: () => Date.UTC(2027, 0, 1),
      hashText: async (text: string) => hashContent(text),
    },
    logger: { logError: () => {} },
    keyValueStore: {
      ...keyValueStore,
      ...pauseOperations(pick(keyValueStore, ['setItem', 'removeItem', 'multiRemove'])),
    },
    fileStore: { ...fileStore, ...pauseOperations(pick(fileStore, ['writeText', 'removeFile'])) },
  };
  const snapshotApi = pauseOperations(server.snapshotApi, { canLoseResult: true });

  return {
    ...createTestDevice({ snapshotApi }, { adapters }),
    copyDisk: () => ({ entries: new Map(disk.entries), files: new Map(disk.files) }),
    completeOperation(outcome: Outcome, { isNewestFirst = false } = {}) {
      (isNewestFirst ? waitingOperations.pop() : waitingOperations.shift())?.(outcome);
    },
    completeAllOperations() {
      isPaused = false;
      waitingOperations.splice(0).forEach(resolve => resolve('succeed'));
    },
  };
}

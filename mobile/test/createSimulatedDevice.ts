import { mapValues, pick } from 'es-toolkit';

import { createFakeBlobStore, createFakeCloudDrive, hashContent } from './createFakeFileAdapters';
import { createFakeFileApi } from './createFakeFileApi';
import { createFakeFileStore, createFakeKeyValueStore } from './createFakeStorage';
import type { FakeSyncServer } from './createFakeSyncServer';
import { createTestDevice } from './createTestDevice';

/** `failAfter` performs the operation and then reports an error, as when a response is lost. */
export type Outcome = 'succeed' | 'failBefore' | 'failAfter';

type AsyncFunction = (...parameters: unknown[]) => Promise<unknown>;

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;

/** driveView is the state of the drive that has reached the device. */
type Disk = Record<'entries' | 'files' | 'blobs' | 'driveView', Map<string, string>>;

let uuidCount = 0;

/** Reads the device's view of the drive, and writes both to that view and to driveFiles. */
function createLaggingDrive({ blobs, driveView }: Disk, driveFiles: Map<string, string>) {
  const view = createFakeCloudDrive(blobs, driveView);
  const drives = [view, createFakeCloudDrive(blobs, driveFiles)];
  return {
    ...pick(view, ['download', 'getRevision', 'getModifiedAtMs']),
    save: (drivePath: string, uri: string) =>
      Promise.all(drives.map(drive => drive.save(drivePath, uri))),
    remove: (drivePath: string) => Promise.all(drives.map(drive => drive.remove(drivePath))),
  };
}

/**
 * One launch whose writes and requests each wait for completeOperation. Abandoning the launch
 * simulates a termination at that point.
 */
export function createSimulatedDevice(
  server: FakeSyncServer,
  disk: Disk = { entries: new Map(), files: new Map(), blobs: new Map(), driveView: new Map() },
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
    blobStore: createFakeBlobStore(disk.blobs),
    cloudDrive: pauseOperations(createLaggingDrive(disk, server.driveFiles), {
      canLoseResult: true,
    }),
    logger: { logError: () => {} },
    keyValueStore: {
      ...keyValueStore,
      ...pauseOperations(pick(keyValueStore, ['setItem', 'removeItem', 'multiRemove'])),
    },
    fileStore: { ...fileStore, ...pauseOperations(pick(fileStore, ['writeText', 'removeFile'])) },
  };
  const snapshotApi = pauseOperations(server.snapshotApi, { canLoseResult: true });
  const { getRateLimitDelayMs, ...fileRequests } = createFakeFileApi(server, adapters);
  const fileApi = {
    ...pauseOperations(fileRequests, { canLoseResult: true }),
    getRateLimitDelayMs,
  };

  function completeAllOperations() {
    isPaused = false;
    waitingOperations.splice(0).forEach(resolve => resolve('succeed'));
  }

  return {
    ...createTestDevice({ snapshotApi }, { adapters, fileApi }),
    copyDisk: () => mapValues(disk, map => new Map(map)),
    refreshDrive() {
      disk.driveView.clear();
      server.driveFiles.forEach((content, drivePath) => disk.driveView.set(drivePath, content));
    },
    completeOperation(outcome: Outcome, { isNewestFirst = false } = {}) {
      (isNewestFirst ? waitingOperations.pop() : waitingOperations.shift())?.(outcome);
    },
    completeAllOperations,
    async runWithoutFaults<Result>(task: () => Promise<Result>) {
      const wasPaused = isPaused;
      completeAllOperations();
      const result = await task();
      isPaused = wasPaused;
      return result;
    },
  };
}

import { createFakeSyncServer } from './createFakeSyncServer';
import { createTestDevice } from './createTestDevice';
import deviceFixture from './formatFixtures/format1/device.json';

function setEntries(target: Map<string, string>, entries: Record<string, string>, keyPrefix = '') {
  for (const [key, value] of Object.entries(entries)) target.set(keyPrefix + key, value);
}

/** Launches on the storage of a format 1 device that has unsynced edits and a pending upload. */
export function createFormat1Device(server = createFakeSyncServer()) {
  const { adapters, relaunchApp } = createTestDevice(server);
  setEntries(adapters.keyValueStore.entries, deviceFixture.entries);
  setEntries(adapters.fileStore.files, deviceFixture.files);
  setEntries(adapters.blobStore.files, deviceFixture.blobs, 'file:///documents/');
  return relaunchApp();
}

import { uniq } from 'es-toolkit';
import fc from 'fast-check';

import { createFakeSyncServer } from '../../../test/createFakeSyncServer';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { PROPERTY_TEST_OPTIONS } from '../../../test/propertyTestOptions';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import { getAttachmentUploads } from '../../domain/attachments/upload';

const SCHEDULE_COUNT = 200;
const TIMEOUT_PER_SCHEDULE_MS = 300;
const DAY_MS = 86_400_000;

/** operand selects among a few attachment ids, contents and earlier inventories. */
const ACTIONS = {
  attachFile: (device, operand) =>
    device.attachFile({ id: `file-${operand % 3}`, content: `content-${operand % 4}` }),
  removeFile: (device, operand) =>
    device.dispatchEdit({ type: 'removeAttachments', attachmentIds: [`file-${operand % 3}`] }),
  deleteModel: device => device.dispatchEdit({ type: 'deleteModel', modelId: 'spitfire' }),
  restoreBackup: (device, operand, backups) =>
    device.dispatchEdit({ type: 'restoreInventory', inventory: backups[operand % backups.length] }),
  syncInventory: device => device.syncInventory(),
  uploadFiles,
  removeFiles,
};

async function uploadFiles({ attachments, getInventory }: TestDevice) {
  const { uploads } = attachments.store.getState();
  for (const { upload } of getAttachmentUploads(getInventory(), uploads, ['pending', 'failed'])) {
    await attachments.retryUpload(upload);
  }
  await attachments.processDueUploads();
}

async function removeFiles(device: TestDevice) {
  await device.syncInventory();
  await device.attachments.removeUnreferencedFiles();
}

const schedules = fc.array(
  fc.record({
    deviceIndex: fc.nat(1),
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    operand: fc.nat(35),
    isRelaunched: fc.boolean(),
  }),
  { maxLength: 40, size: 'max' },
);

async function runSchedule(steps) {
  const server = createFakeSyncServer();
  const devices = [createTestDevice(server), createTestDevice(server)];
  const backups = [];
  for (const { deviceIndex, action, operand, isRelaunched } of steps) {
    const device = devices[deviceIndex];
    backups.push(device.getInventory());
    await ACTIONS[action](device, operand, backups);
    if (isRelaunched) devices[deviceIndex] = await device.relaunchApp();
    await devices[deviceIndex].attachments.trackFiles();
  }
  for (const device of [...devices, ...devices, ...devices]) {
    await removeFiles(device);
    await uploadFiles(device);
  }
  for (const device of devices) {
    device.adapters.device.getTimeMs = () => Date.now() + 31 * DAY_MS;
    await removeFiles(device);
  }
  return { server, files: getReferencedAttachments(devices[0].getInventory()) };
}

describe('two devices that attach, delete and restore files in a random order', () => {
  it(
    'leave exactly the referenced files in both stores',
    async () => {
      const property = fc.asyncProperty(schedules, async steps => {
        const { server, files } = await runSchedule(steps);

        const storedHashes = Array.from(server.files.keys()).filter(
          hash => !server.deletedHashes.has(hash),
        );
        expect(storedHashes.sort()).toEqual(uniq(files.map(file => file.contentHash)).sort());
        expect(Array.from(server.driveFiles.keys()).sort()).toEqual(
          files.map(file => file.drivePath).sort(),
        );
      });

      await fc.assert(property, { ...PROPERTY_TEST_OPTIONS, numRuns: SCHEDULE_COUNT });
    },
    SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
  );
});

import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeSyncServer } from '../../../test/createFakeSyncServer';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { EMPTY_INVENTORY } from '../../domain/inventory/inventory';

const DAY_MS = 86_400_000;
const DELETE_MODEL = { type: 'deleteModel', modelId: 'spitfire' } as const;
const RESTORE_EMPTY = { type: 'restoreInventory', inventory: EMPTY_INVENTORY } as const;

async function syncAndCleanUp(device: TestDevice) {
  await device.attachments.processDueUploads();
  await device.syncInventory();
  await device.attachments.removeUnreferencedFiles();
}

async function createDeviceWithCopiedFile() {
  const server = createFakeSyncServer();
  const device = createTestDevice(server);
  const file = await device.attachFile();
  await syncAndCleanUp(device);
  return { server, device, file };
}

describe('removeUnreferencedFiles', () => {
  it('removes from every store the files of a model deleted offline in an earlier launch', async () => {
    const { server, device, file } = await createDeviceWithCopiedFile();
    await device.dispatchEdit(DELETE_MODEL);

    await syncAndCleanUp(await device.relaunchApp());

    expect(server.deletedHashes).toEqual(new Set([file.contentHash]));
    expect([server.driveFiles.size, device.adapters.blobStore.files.size]).toEqual([0, 0]);
  });

  it('keeps the server copy while another attachment has the same hash', async () => {
    const { server, device } = await createDeviceWithCopiedFile();
    await device.attachFile({ id: 'duplicate' });
    await device.dispatchEdit({ type: 'removeAttachments', attachmentIds: ['plan'] });

    await syncAndCleanUp(device);

    expect(server.deletedHashes.size).toBe(0);
  });

  it('leaves only the new content of a replaced file in the drive', async () => {
    const { server, device } = await createDeviceWithCopiedFile();
    await device.attachFile({ content: 'revised plan' });

    await syncAndCleanUp(device);

    expect(Array.from(server.driveFiles.values())).toEqual(['revised plan']);
  });

  it('removes a file that was deleted during its upload', async () => {
    const server = createFakeSyncServer();
    const device = createTestDevice(server);
    const file = await device.attachFile();
    await device.attachments.trackFiles();
    let removal;
    jest.spyOn(device.fileApi, 'uploadFile').mockImplementation(async () => {
      await device.dispatchAndSync(DELETE_MODEL);
      removal = device.attachments.removeUnreferencedFiles();
      await flushPromises();
      server.files.set(file.contentHash, 'plan content');
      return 'stored';
    });

    await device.attachments.processDueUploads();
    await removal;

    expect(await device.fileApi.hasFile(file.contentHash)).toBe(false);
    expect(device.attachments.store.getState().uploads).toEqual({});
  });

  it('keeps the local copy of content that is attached again during its removal', async () => {
    const { device } = await createDeviceWithCopiedFile();
    await device.dispatchEdit({ type: 'removeAttachments', attachmentIds: ['plan'] });
    jest.spyOn(device.fileApi, 'deleteFile').mockImplementation(() => device.attachFile());

    await syncAndCleanUp(device);

    expect(Array.from(device.adapters.blobStore.files.values())).toEqual(['plan content']);
  });

  it('deletes again, after 30 days, a server copy that was undeleted meanwhile', async () => {
    const { server, device, file } = await createDeviceWithCopiedFile();
    await device.dispatchEdit(DELETE_MODEL);
    await syncAndCleanUp(device);
    server.deletedHashes.clear();
    device.adapters.device.getTimeMs = () => Date.now() + 31 * DAY_MS;

    await syncAndCleanUp(device);

    expect(server.deletedHashes).toEqual(new Set([file.contentHash]));
  });

  it('removes the other files when the drive refuses one removal', async () => {
    const { server, device, file } = await createDeviceWithCopiedFile();
    await device.attachFile({ id: 'decals', content: 'decals' });
    await syncAndCleanUp(device);
    jest.spyOn(device.adapters.cloudDrive, 'remove').mockRejectedValueOnce(new Error('HTTP 403'));
    await device.dispatchEdit(DELETE_MODEL);

    await syncAndCleanUp(device);

    expect(Array.from(server.driveFiles.keys())).toEqual([file.drivePath]);
  });

  describe.each(['phone', 'tablet'])(
    'a file that the server never received, after a restore on the %s',
    deviceName => {
      async function dropFileByRestore() {
        const server = createFakeSyncServer();
        const devices = { phone: createTestDevice(server), tablet: createTestDevice(server) };
        jest.spyOn(devices.phone.fileApi, 'uploadFile').mockResolvedValue('quotaExceeded');
        const file = await devices.phone.attachFile();
        await syncAndCleanUp(devices.phone);
        await syncAndCleanUp(devices.tablet);
        const device = devices[deviceName];
        const previousInventory = device.getInventory();
        await device.dispatchEdit(RESTORE_EMPTY);
        await syncAndCleanUp(device);
        return { server, device, file, previousInventory };
      }

      it('is in the drive again when the restore is reverted', async () => {
        const { server, device, file, previousInventory } = await dropFileByRestore();

        await device.dispatchEdit({ type: 'restoreInventory', inventory: previousInventory });
        await device.attachments.trackFiles();
        await device.attachments.processDueUploads();

        expect(server.driveFiles.get(file.drivePath)).toBe('plan content');
      });

      it('leaves the device after 30 days', async () => {
        const { device } = await dropFileByRestore();
        device.adapters.device.getTimeMs = () => Date.now() + 31 * DAY_MS;

        await syncAndCleanUp(device);

        expect(device.adapters.blobStore.files.size).toBe(0);
      });
    },
  );

  describe('a file picked in an editor that is not saved', () => {
    async function createDeviceWithDraft() {
      const device = createTestDevice(createFakeSyncServer());
      const uri = device.adapters.blobStore.createTemporaryFile('draft');
      await device.attachments.importFile({ uri, fileName: 'draft.pdf' });
      return device;
    }

    it('is kept during the same launch', async () => {
      const device = await createDeviceWithDraft();

      await syncAndCleanUp(device);

      expect(device.adapters.blobStore.files.size).toBe(1);
    });

    it('is removed in the next launch', async () => {
      const device = await createDeviceWithDraft();

      await syncAndCleanUp(await device.relaunchApp());

      expect(device.adapters.blobStore.files.size).toBe(0);
    });
  });
});

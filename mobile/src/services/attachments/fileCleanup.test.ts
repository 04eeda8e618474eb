import { createFakeSyncServer } from '../../../test/createFakeSyncServer';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { EMPTY_INVENTORY } from '../../domain/inventory/inventory';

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
    await device.dispatchEdit({ type: 'deleteModel', modelId: 'spitfire' });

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

  it('keeps a file that a restore dropped and that the server never received', async () => {
    const server = createFakeSyncServer();
    const device = createTestDevice(server);
    jest.spyOn(device.fileApi, 'uploadFile').mockResolvedValue('quotaExceeded');
    await device.attachFile();
    await syncAndCleanUp(device);
    await device.dispatchEdit({ type: 'restoreInventory', inventory: EMPTY_INVENTORY });

    await syncAndCleanUp(device);

    expect(server.driveFiles.size).toBe(1);
  });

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

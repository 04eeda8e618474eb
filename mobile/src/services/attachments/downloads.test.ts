import { createFakeSyncServer } from '../../../test/createFakeSyncServer';
import { createTestDevice } from '../../../test/createTestDevice';

async function createFileOnOtherDevice() {
  const server = createFakeSyncServer();
  const [phone, tablet] = [createTestDevice(server), createTestDevice(server)];
  const file = await phone.attachFile();
  await phone.attachments.processDueUploads();
  await phone.syncInventory();
  await tablet.syncInventory();
  const readOnTablet = async () =>
    tablet.adapters.blobStore.files.get(await tablet.attachments.obtainFile(file));
  return { server, tablet, file, readOnTablet };
}

describe('obtainFile', () => {
  it('downloads from the drive', async () => {
    const { server, readOnTablet } = await createFileOnOtherDevice();
    server.files.clear();

    expect(await readOnTablet()).toBe('plan content');
  });

  it('queues the upload of a drive file that the server lacks', async () => {
    const { server, tablet, file } = await createFileOnOtherDevice();
    server.files.clear();

    await tablet.attachments.obtainFile(file);
    await tablet.attachments.processDueUploads();

    expect(server.files.get(file.contentHash)).toBe('plan content');
  });

  it('downloads from the server when the drive lacks the file', async () => {
    const { server, readOnTablet } = await createFileOnOtherDevice();
    server.driveFiles.clear();

    expect(await readOnTablet()).toBe('plan content');
  });

  it('leaves no file on the device when both downloads are truncated', async () => {
    const { server, tablet, file } = await createFileOnOtherDevice();
    server.driveFiles.set(file.drivePath, 'plan c');
    server.files.set(file.contentHash, 'plan c');

    expect(await tablet.attachments.obtainFile(file)).toBeNull();
    expect(tablet.adapters.blobStore.files.size).toBe(0);
  });

  it('shares one download between concurrent calls', async () => {
    const { tablet, readOnTablet } = await createFileOnOtherDevice();
    const download = jest.spyOn(tablet.adapters.cloudDrive, 'download');

    await Promise.all([readOnTablet(), readOnTablet()]);

    expect(download).toHaveBeenCalledTimes(1);
  });
});

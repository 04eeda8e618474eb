import {
  createDeviceWithCopiedFile,
  createSyncedDevice,
  settleFiles,
} from '../../../test/fileScenarios';
import { eraseAccountStorage } from '../accountStorage';

async function createFileOnOtherDevice() {
  const { server, file } = await createDeviceWithCopiedFile();
  const tablet = await createSyncedDevice(server);
  return { server, tablet, file, download: jest.spyOn(tablet.adapters.cloudDrive, 'download') };
}

describe('obtainFile on a new device', () => {
  it('downloads from the drive', async () => {
    const { server, tablet, file } = await createFileOnOtherDevice();
    server.files.clear();

    expect(await tablet.readFile(file)).toBe('plan content');
  });

  it('downloads from the server when the drive lacks the file', async () => {
    const { server, tablet, file } = await createFileOnOtherDevice();
    server.driveFiles.clear();

    expect(await tablet.readFile(file)).toBe('plan content');
  });

  it('downloads from the server when the drive fails', async () => {
    const { tablet, file, download } = await createFileOnOtherDevice();
    download.mockRejectedValue(new Error('HTTP 500'));

    expect(await tablet.readFile(file)).toBe('plan content');
  });

  it('saves a file that only the server had to the drive', async () => {
    const { server, tablet, file } = await createFileOnOtherDevice();
    server.driveFiles.clear();

    await tablet.readFile(file);
    await tablet.attachments.processFiles();

    expect(server.driveFiles.get(file.drivePath)).toBe('plan content');
  });

  it('leaves no file on the device when both downloads are truncated', async () => {
    const { server, tablet, file } = await createFileOnOtherDevice();
    server.driveFiles.set(file.drivePath, '');
    server.files.set(file.contentHash, 'plan c');

    expect(await tablet.attachments.obtainFile(file)).toBeNull();
    expect(tablet.adapters.blobStore.files.size).toBe(0);
  });

  it('shares one download between concurrent calls', async () => {
    const { tablet, file, download } = await createFileOnOtherDevice();

    await Promise.all([tablet.readFile(file), tablet.readFile(file)]);

    expect(download).toHaveBeenCalledTimes(1);
  });

  it('is not followed by a second download in the check of the drive', async () => {
    const { tablet, file, download } = await createFileOnOtherDevice();

    await tablet.readFile(file);
    await settleFiles(tablet);

    expect(download).toHaveBeenCalledTimes(1);
  });

  it('is the only cause of a download while both stores have the file', async () => {
    const { tablet } = await createFileOnOtherDevice();

    await settleFiles(tablet);

    expect(tablet.adapters.blobStore.files.size).toBe(0);
  });
});

describe('a download that ends after the deletion of the account', () => {
  async function deleteAccountDuringDownload() {
    const { tablet, file, download } = await createFileOnOtherDevice();
    download.mockImplementation(async () => {
      tablet.connection.getToken = () => null;
      await eraseAccountStorage(tablet.adapters, tablet.accountId);
      return tablet.adapters.blobStore.createTemporaryFile('plan content');
    });
    await tablet.attachments.obtainFile(file);
    return tablet.adapters;
  }

  it('leaves no file', async () => {
    const { blobStore } = await deleteAccountDuringDownload();

    expect(blobStore.files.size).toBe(0);
  });

  it('leaves no record', async () => {
    const { keyValueStore } = await deleteAccountDuringDownload();

    expect(await keyValueStore.getAllKeys()).not.toContainEqual(expect.stringMatching(/^accounts/));
  });
});

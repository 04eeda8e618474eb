import { createFakeSyncServer } from '../../../test/createFakeSyncServer';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { SignedOutError } from '../api/apiFailure';

const MINUTE_MS = 60_000;

async function createDeviceWithFile() {
  const server = createFakeSyncServer();
  const device = createTestDevice(server);
  const file = await device.attachFile();
  return { server, device, file, uploadFile: jest.spyOn(device.fileApi, 'uploadFile') };
}

function getUpload(device: TestDevice) {
  return Object.values(device.attachments.store.getState().uploads)[0];
}

/** Runs attempts until none is pending, and returns the delay before each. */
async function runAllAttempts({ attachments }: TestDevice) {
  const delayMinutes = [];
  while (attachments.getTimeUntilNextAttemptMs() !== null) {
    delayMinutes.push(attachments.getTimeUntilNextAttemptMs() / MINUTE_MS);
    jest.advanceTimersByTime(attachments.getTimeUntilNextAttemptMs());
    await attachments.processDueUploads();
  }
  return delayMinutes;
}

beforeEach(() => jest.useFakeTimers());

describe('processDueUploads', () => {
  it('copies a file to the drive and the server', async () => {
    const { server, device, file } = await createDeviceWithFile();

    await device.attachments.processDueUploads();

    expect(server.driveFiles.get(file.drivePath)).toBe('plan content');
    expect(server.files.get(file.contentHash)).toBe('plan content');
  });

  it('does not copy a file that is not saved to a model', async () => {
    const server = createFakeSyncServer();
    const { adapters, attachments } = createTestDevice(server);
    await attachments.importFile({
      uri: adapters.blobStore.createTemporaryFile('draft'),
      fileName: 'draft.pdf',
    });

    await attachments.processDueUploads();

    expect([server.driveFiles.size, server.files.size]).toEqual([0, 0]);
  });

  it('retries after 1, 5 and 30 minutes and after 6 hours', async () => {
    const { device, uploadFile } = await createDeviceWithFile();
    uploadFile.mockResolvedValue('server');

    expect(await runAllAttempts(device)).toEqual([0, 1, 5, 30, 360]);
  });

  it('marks the file as failed after 5 attempts', async () => {
    const { device, uploadFile } = await createDeviceWithFile();
    uploadFile.mockResolvedValue('offline');

    await runAllAttempts(device);

    expect(getUpload(device)).toMatchObject({
      copyState: 'failed',
      attempts: 5,
      failure: 'offline',
    });
  });

  it('does not retry when the quota is exceeded', async () => {
    const { device, uploadFile } = await createDeviceWithFile();
    uploadFile.mockResolvedValue('quotaExceeded');

    expect(await runAllAttempts(device)).toEqual([0]);
  });

  it('copies to the server, once, although the drive fails', async () => {
    const { device, uploadFile } = await createDeviceWithFile();
    jest.spyOn(device.adapters.cloudDrive, 'save').mockRejectedValue(new Error('quota'));

    await runAllAttempts(device);

    expect([uploadFile.mock.calls.length, getUpload(device).failure]).toEqual([1, 'drive']);
  });

  it('pauses without counting an attempt after HTTP 401', async () => {
    const { device, uploadFile } = await createDeviceWithFile();
    uploadFile.mockResolvedValue('unauthorized');

    await expect(device.attachments.processDueUploads()).rejects.toThrow(SignedOutError);
    expect(getUpload(device).attempts).toBe(0);
  });

  it('saves nothing to the drive after a sign-out', async () => {
    const { server, device } = await createDeviceWithFile();
    device.connection.getToken = () => null;

    await expect(device.attachments.processDueUploads()).rejects.toThrow(SignedOutError);
    expect(server.driveFiles.size).toBe(0);
  });
});

describe('an upload that a termination interrupted', () => {
  async function relaunchDuringUpload() {
    const { device, uploadFile } = await createDeviceWithFile();
    uploadFile.mockReturnValue(new Promise(() => {}));
    void device.attachments.processDueUploads();
    await jest.advanceTimersByTimeAsync(0);
    return device.relaunchApp();
  }

  it('is completed in the next launch', async () => {
    const nextLaunch = await relaunchDuringUpload();

    await nextLaunch.attachments.processDueUploads();

    expect(getUpload(nextLaunch).copyState).toBe('copied');
  });

  it('is not saved to the drive a second time', async () => {
    const nextLaunch = await relaunchDuringUpload();
    const save = jest.spyOn(nextLaunch.adapters.cloudDrive, 'save');

    await nextLaunch.attachments.processDueUploads();

    expect(save).not.toHaveBeenCalled();
  });
});

describe('a failed upload', () => {
  async function createDeviceWithFailedUpload() {
    const { server, device, uploadFile } = await createDeviceWithFile();
    uploadFile.mockResolvedValue('offline');
    await runAllAttempts(device);
    uploadFile.mockRestore();
    return { server, device };
  }

  it('is copied after retryUpload', async () => {
    const { device } = await createDeviceWithFailedUpload();

    await device.attachments.retryUpload(getUpload(device));
    await device.attachments.processDueUploads();

    expect(getUpload(device).copyState).toBe('copied');
  });

  it('stays only in the drive after discardUpload', async () => {
    const { server, device } = await createDeviceWithFailedUpload();

    await device.attachments.discardUpload(getUpload(device));
    await runAllAttempts(device);

    expect([server.driveFiles.size, server.files.size]).toEqual([1, 0]);
  });
});

import { createFileApi } from './fileApi';
import { createFakeSyncServer } from '../../../test/createFakeSyncServer';
import { createTestDevice } from '../../../test/createTestDevice';
import { advanceClock, getRecord } from '../../../test/fileScenarios';
import { mockApi } from '../../../test/mockApi';
import { getCopyState } from '../../domain/attachments/copyState';
import { createApiClient } from '../api/apiClient';

const LARGE_CONTENT = 'x'.repeat(1_000_000);

/** A device with the real FileApi and one file that the server lacks. */
async function createDeviceWithQueuedFile(content = 'plan content') {
  const api = mockApi();
  api.onHead().reply(404);
  const server = createFakeSyncServer();
  const { adapters } = createTestDevice(server);
  const connection = { baseUrl: 'https://api.example', getToken: () => 'token' };
  const fileApi = createFileApi({ adapters, apiClient: createApiClient(connection), connection });
  const device = createTestDevice(server, { adapters, fileApi });
  const uploadFile = adapters.fileTransfer.uploadFile.mockResolvedValue(200);
  return { api, device, uploadFile, file: await device.attachFile({ content }) };
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

describe('HTTP 429', () => {
  it('to an upload counts as no attempt', async () => {
    const { device, file, uploadFile } = await createDeviceWithQueuedFile();
    uploadFile.mockResolvedValue(429);

    await device.attachments.processFiles();

    expect(getRecord(device, file)).toMatchObject({ attemptCount: 0, failure: null });
  });

  it('to HEAD counts as no attempt', async () => {
    const { api, device, file } = await createDeviceWithQueuedFile();
    api.onHead().reply(429, undefined, { 'retry-after': '60' });

    await device.attachments.processFiles();

    expect(getRecord(device, file)).toMatchObject({ attemptCount: 0, isOnServer: null });
  });

  it('delays the other files', async () => {
    const { device, uploadFile } = await createDeviceWithQueuedFile();
    await device.attachFile({ id: 'decals', fileName: 'decals.pdf', content: 'decals' });
    uploadFile.mockResolvedValue(429);

    await device.attachments.processFiles();

    expect(uploadFile).toHaveBeenCalledTimes(1);
  });

  it('is followed by the upload after the returned delay', async () => {
    const { device, file, uploadFile } = await createDeviceWithQueuedFile();
    uploadFile.mockResolvedValueOnce(429);
    advanceClock(device, await device.attachments.processFiles());

    await device.attachments.processFiles();

    expect(getCopyState(getRecord(device, file))).toBe('copied');
  });
});

describe('a large file', () => {
  it.each([
    [4_000_000, 1, null],
    [4_000_001, 0, 'quotaExceeded'],
  ])('with %i of 5,000,000 bytes used is sent %i times', async (usedBytes, count, failure) => {
    const { api, device, file, uploadFile } = await createDeviceWithQueuedFile(LARGE_CONTENT);
    api.onGet('/usage').reply(200, { usedBytes, quotaBytes: 5_000_000, fileCount: 1 });

    await device.attachments.processFiles();

    expect(uploadFile).toHaveBeenCalledTimes(count);
    expect(getRecord(device, file).failure).toBe(failure);
  });
});

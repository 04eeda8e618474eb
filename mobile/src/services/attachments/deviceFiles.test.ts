import { createFakeSyncServer } from '../../../test/createFakeSyncServer';
import { createFormat1Device } from '../../../test/createFormat1Device';
import {
  advanceClock,
  createDeviceWithCopiedFile,
  createDeviceWithFile,
  DAY_MS,
  settleFiles,
} from '../../../test/fileScenarios';

function damageEntries(entries, keyPart) {
  for (const key of entries.keys()) if (key.includes(keyPart)) entries.set(key, '{"formatV');
}

describe('a damaged record', () => {
  it('does not prevent the copy of its file', async () => {
    const { server, device, file } = await createDeviceWithFile();
    damageEntries(device.adapters.keyValueStore.entries, '/fileRecords/');

    await (await device.relaunchApp()).attachments.processFiles();

    expect(server.files.get(file.contentHash)).toBe('plan content');
  });

  it('causes no upload of a file that the server has', async () => {
    const { device } = await createDeviceWithCopiedFile();
    damageEntries(device.adapters.keyValueStore.entries, '/fileRecords/');
    const nextLaunch = await device.relaunchApp();
    const uploadFile = jest.spyOn(nextLaunch.fileApi, 'uploadFile');

    await nextLaunch.attachments.processFiles();

    expect(uploadFile).not.toHaveBeenCalled();
  });
});

it('uploads nothing after a damaged snapshot was fetched again', async () => {
  const { device } = await createDeviceWithCopiedFile();
  damageEntries(device.adapters.fileStore.files, 'snapshot');
  const nextLaunch = await device.relaunchApp();
  const uploadFile = jest.spyOn(nextLaunch.fileApi, 'uploadFile');

  await nextLaunch.attachments.processFiles();
  await settleFiles(nextLaunch);

  expect(uploadFile).not.toHaveBeenCalled();
});

it('downloads a copy that a restored device backup lacks', async () => {
  const { device, file } = await createDeviceWithCopiedFile();
  device.adapters.blobStore.files.clear();

  expect(await (await device.relaunchApp()).readFile(file)).toBe('plan content');
});

it('removes a copy without a record or an attachment after 30 days', async () => {
  const { device } = await createDeviceWithCopiedFile();
  device.adapters.blobStore.files.set('file:///documents/accounts/account/files/abc', 'orphan');
  const nextLaunch = await device.relaunchApp();
  await nextLaunch.attachments.processFiles();
  advanceClock(nextLaunch, 31 * DAY_MS);

  await nextLaunch.attachments.processFiles();

  expect(Array.from(device.adapters.blobStore.files.values())).toEqual(['plan content']);
});

describe('the device backup', () => {
  it('excludes a copy that the server has', async () => {
    const { device, file } = await createDeviceWithCopiedFile();

    expect(device.adapters.blobStore.excludeFromBackup.mock.calls).toEqual([
      [`accounts/account/files/${file.contentHash}`],
    ]);
  });

  it('includes a copy that the server refused', async () => {
    const { device } = await createDeviceWithFile();
    jest.spyOn(device.fileApi, 'uploadFile').mockResolvedValue('quotaExceeded');

    await settleFiles(device);

    expect(device.adapters.blobStore.excludeFromBackup).not.toHaveBeenCalled();
  });
});

describe('the upload records of format 1', () => {
  it('cause the copy of only the pending file', async () => {
    const server = createFakeSyncServer();
    const device = await createFormat1Device(server);

    await device.attachments.processFiles();

    expect(Array.from(server.files.values())).toEqual(['%PDF-1.4 decal guide']);
  });

  it('leave the local copies readable', async () => {
    const device = await createFormat1Device();

    expect(await device.readFile(device.getInventory().attachments.plan)).toBe(
      '%PDF-1.4 instructions',
    );
  });
});

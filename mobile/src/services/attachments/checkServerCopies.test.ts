import {
  createDeviceWithCopiedFile,
  createDeviceWithFile,
  createSyncedDevice,
  settleFiles,
} from '../../../test/fileScenarios';

describe('a file that a server restore lost', () => {
  it('is uploaded again by the device that has it', async () => {
    const { server, device, file } = await createDeviceWithCopiedFile();
    server.files.clear();

    await settleFiles(device);

    expect(server.files.get(file.contentHash)).toBe('plan content');
  });

  it('is uploaded from the drive by a device that never displayed it', async () => {
    const { server, file } = await createDeviceWithCopiedFile();
    server.files.clear();

    await settleFiles(await createSyncedDevice(server));

    expect(server.files.get(file.contentHash)).toBe('plan content');
  });
});

it('plans no attempt for a file that only another device has', async () => {
  const { server, device } = await createDeviceWithFile();
  await device.syncInventory();
  const tablet = await createSyncedDevice(server);

  await tablet.attachments.checkServerCopies();

  expect(await tablet.attachments.processFiles()).toBeNull();
});

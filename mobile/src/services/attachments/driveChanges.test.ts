import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeSyncServer } from '../../../test/createFakeSyncServer';
import { createTestDevice } from '../../../test/createTestDevice';

async function createDeviceWithCopiedFile() {
  const server = createFakeSyncServer();
  const device = createTestDevice(server);
  const file = await device.attachFile();
  await device.attachments.processDueUploads();
  return { server, device, file };
}

describe('checkDriveForChanges', () => {
  it('copies a file again after it changed in the drive', async () => {
    const { server, device, file } = await createDeviceWithCopiedFile();
    server.driveFiles.set(file.drivePath, 'annotated plan');

    await device.attachments.checkDriveForChanges();
    await device.attachments.processDueUploads();

    expect(server.files.get(device.getInventory().attachments.plan.contentHash)).toBe(
      'annotated plan',
    );
  });

  it('copies a change whose first check was terminated before its edit was stored', async () => {
    const { server, device, file } = await createDeviceWithCopiedFile();
    server.driveFiles.set(file.drivePath, 'annotated plan');
    jest.spyOn(device.inventory, 'dispatchEdit').mockReturnValue(new Promise(() => {}));
    void device.attachments.checkDriveForChanges();
    await flushPromises();

    const { attachments } = await device.relaunchApp();
    await attachments.checkDriveForChanges();
    await attachments.processDueUploads();

    expect(Array.from(server.files.values())).toContain('annotated plan');
  });

  it('downloads nothing while the revision is unchanged', async () => {
    const { device } = await createDeviceWithCopiedFile();
    const download = jest.spyOn(device.adapters.cloudDrive, 'download');

    await device.attachments.checkDriveForChanges();

    expect(download).not.toHaveBeenCalled();
  });

  it('does not treat an absent drive file as deleted', async () => {
    const { server, device, file } = await createDeviceWithCopiedFile();
    server.driveFiles.clear();

    await device.attachments.checkDriveForChanges();

    expect(device.getInventory().attachments.plan).toMatchObject(file);
  });
});

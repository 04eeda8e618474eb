import { getDeviceBackups } from './backup';
import { buildInventory, buildOwnEdit } from '../../../test/buildInventory';
import { createFakeSyncServer } from '../../../test/createFakeSyncServer';
import { createTestDevice } from '../../../test/createTestDevice';

async function restoreOffline() {
  const server = createFakeSyncServer();
  const phone = createTestDevice(server);
  await phone.dispatchAndSync(buildOwnEdit('red'));
  await phone.dispatchEdit({ type: 'restoreInventory', inventory: buildInventory() });
  const countBackups = async () => ({
    device: getDeviceBackups(await phone.recoveryCopies.loadCopies(), server.versions).length,
    server: server.versions.length,
  });
  return { phone, countBackups };
}

it('lists an unsynced restore on the device', async () => {
  const { countBackups } = await restoreOffline();

  expect(await countBackups()).toEqual({ device: 1, server: 0 });
});

it('lists a synced restore once', async () => {
  const { phone, countBackups } = await restoreOffline();

  await phone.syncInventory();

  expect(await countBackups()).toEqual({ device: 0, server: 1 });
});

import { startAutomaticSync } from './startAutomaticSync';
import { buildOwnEdit } from '../../../test/buildInventory';
import { createFakeSyncServer } from '../../../test/createFakeSyncServer';
import { createTestDevice } from '../../../test/createTestDevice';

async function startDevice() {
  const server = createFakeSyncServer();
  const device = createTestDevice(server);
  const { lifecycle } = device.adapters;
  startAutomaticSync({ ...device, lifecycle });
  await jest.advanceTimersByTimeAsync(0);
  return { server, device, lifecycle };
}

beforeEach(() => jest.useFakeTimers());

describe('startAutomaticSync', () => {
  it('sends a series of edits in one request', async () => {
    const { device } = await startDevice();
    const putSnapshot = jest.spyOn(device.snapshotApi, 'putSnapshot');

    for (const paintId of ['red', 'green', 'blue']) {
      await device.dispatchEdit(buildOwnEdit(paintId));
      await jest.advanceTimersByTimeAsync(1000);
    }
    await jest.advanceTimersByTimeAsync(60_000);

    expect(putSnapshot).toHaveBeenCalledTimes(1);
  });

  it.each(['emitResume', 'emitConnectivityChange'])(
    "fetches another device's edit after %s",
    async emitterName => {
      const { server, device, lifecycle } = await startDevice();
      await createTestDevice(server).dispatchAndSync(buildOwnEdit('red'));

      lifecycle[emitterName](true);
      await jest.advanceTimersByTimeAsync(0);

      expect(device.getInventory().stashPaintIds).toEqual(['red']);
    },
  );

  it('sends an edit without the debounce delay when the app is paused', async () => {
    const { device, lifecycle } = await startDevice();
    await device.dispatchEdit(buildOwnEdit('red'));

    lifecycle.emitPause();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.inventory.store.getState().unsyncedEditCount).toBe(0);
  });

  it('sends an edit after a minute of HTTP 429', async () => {
    const { device } = await startDevice();
    const error = { isAxiosError: true, response: { status: 429 } };
    const putSnapshot = jest.spyOn(device.snapshotApi, 'putSnapshot').mockRejectedValue(error);
    await device.dispatchEdit(buildOwnEdit('red'));
    await jest.advanceTimersByTimeAsync(60_000);

    putSnapshot.mockRestore();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.inventory.store.getState().unsyncedEditCount).toBe(0);
  });

  it('retries after a failure', async () => {
    const { device } = await startDevice();
    jest.spyOn(device.snapshotApi, 'putSnapshot').mockRejectedValueOnce(new Error('HTTP 503'));

    await device.dispatchEdit(buildOwnEdit('red'));
    await jest.advanceTimersByTimeAsync(5000);

    expect(device.inventory.store.getState().unsyncedEditCount).toBe(0);
  });
});

import { screen } from '@testing-library/react-native';

import { buildInventory, buildOwnEdit } from '../../../test/buildInventory';
import { mockApi } from '../../../test/mockApi';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderApp';
import { EMPTY_SNAPSHOT } from '../../domain/inventory/snapshot';

const VERSION_TEXT = JSON.stringify({
  ...EMPTY_SNAPSHOT,
  inventory: buildInventory(buildOwnEdit('green', 'blue')),
});

async function openDailyBackup(content = VERSION_TEXT) {
  const api = mockApi();
  api
    .onGet('/snapshot/versions')
    .reply(200, [{ id: 'monday', kind: 'daily', savedAt: '2027-01-04T20:00:00Z' }]);
  api.onGet('/snapshot/versions/monday').reply(200, { content });
  api.onGet('/snapshot/versions/monday/patches').reply(200, { patches: [] });
  const app = await renderScreen('Backups', { api, edits: [buildOwnEdit('red')] });
  await pressControl(/Daily backup/);
  return app;
}

async function restoreOpenBackup() {
  await pressControl('Restore this backup');
  await pressControl('Restore');
}

describe('BackupsScreen', () => {
  it('compares a backup with the current inventory', async () => {
    await openDailyBackup();

    expect(await screen.findByText('2 (now 1)')).toBeOnTheScreen();
  });

  it('changes nothing until the restore is confirmed', async () => {
    const { getInventory } = await openDailyBackup();

    await pressControl('Restore this backup');

    expect(getInventory().stashPaintIds).toEqual(['red']);
  });

  it('replaces the inventory with the restored backup', async () => {
    const { getInventory } = await openDailyBackup();

    await restoreOpenBackup();

    expect(getInventory().stashPaintIds).toEqual(['green', 'blue']);
  });

  it('offers the inventory from before a restore as a backup', async () => {
    const { getInventory } = await openDailyBackup();
    await restoreOpenBackup();

    await pressControl(/Saved before a restore/);
    await restoreOpenBackup();

    expect(getInventory().stashPaintIds).toEqual(['red']);
  });

  it('asks for an update for a backup with a newer formatVersion', async () => {
    await openDailyBackup('{"formatVersion":99}');

    expect(await screen.findByText(/Update Tinlet to restore it/)).toBeOnTheScreen();
  });
});

import { gunzipSync } from 'node:zlib';

import { act, screen } from '@testing-library/react-native';

import { buildOwnEdit } from '../../../test/buildInventory';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderApp';
import { EMPTY_SNAPSHOT } from '../../domain/inventory/snapshot';

/** Syncs one edit, and then syncs again with a server whose snapshot is content. */
async function renderAfterServerChange(content: string) {
  const { accountServices, api } = await renderScreen('Storage', { edits: [buildOwnEdit('red')] });
  const syncInventory = () => act(accountServices.sync.syncInventory);
  api.onPut('/snapshot').reply(204, '', { etag: '"accepted"' });
  await syncInventory();
  const changes = { fullSnapshotEtag: '"changed"', patches: [] };
  api.onGet('/snapshot/patches').reply(200, changes, { etag: '"changed"' });
  api.onGet('/snapshot').reply(200, { content }, { etag: '"changed"' });
  await syncInventory();
  return { api, syncInventory };
}

describe('SyncNotice', () => {
  it('asks for an update when the snapshot has a newer formatVersion', async () => {
    await renderAfterServerChange('{"formatVersion":99}');

    expect(screen.getByText('Update Tinlet to keep syncing')).toBeOnTheScreen();
  });

  it('leads to the recovery copy after a server rollback', async () => {
    await renderAfterServerChange(JSON.stringify(EMPTY_SNAPSHOT));

    await pressControl('Open Backups');

    expect(await screen.findByText('Has changes that your online copy lost')).toBeOnTheScreen();
  });

  it("replaces an unreadable snapshot with the device's inventory on request", async () => {
    const { api, syncInventory } = await renderAfterServerChange('damaged');
    api.resetHistory();

    await pressControl('Restore from this device');
    await syncInventory();

    const { content } = JSON.parse(gunzipSync(api.history.put[0].data));
    expect(JSON.parse(content).inventory.stashPaintIds).toEqual(['red']);
  });
});

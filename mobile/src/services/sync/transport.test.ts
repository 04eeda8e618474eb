import { range } from 'es-toolkit';

import { buildInventory, buildOwnEdit } from '../../../test/buildInventory';
import { createFakeSyncServer } from '../../../test/createFakeSyncServer';
import { CREATE_MODEL, createTestDevice } from '../../../test/createTestDevice';
import format1Server from '../../../test/formatFixtures/format1/server.json';

const RESTORE = { type: 'restoreInventory', inventory: buildInventory(buildOwnEdit('ochre')) };

async function createSyncedPhone() {
  const server = createFakeSyncServer();
  const phone = createTestDevice(server);
  await phone.dispatchAndSync(CREATE_MODEL, buildOwnEdit('red', 'blue'));
  return { server, phone };
}

async function fetchOnNewDevice(server) {
  const device = createTestDevice(server);
  await device.syncInventory();
  return device.getInventory();
}

function replaceInFiles(device, text: string, damagedText: string) {
  const { files } = device.adapters.fileStore;
  for (const [path, content] of files) files.set(path, content.replace(text, damagedText));
}

describe('patches', () => {
  it('carry a toggle', async () => {
    const { server, phone } = await createSyncedPhone();

    await phone.dispatchAndSync(buildOwnEdit('green'));

    expect(server.patches).toHaveLength(1);
  });

  it('are applied from the cache at the next launch', async () => {
    const { phone } = await createSyncedPhone();
    await phone.dispatchAndSync(buildOwnEdit('green'));

    const nextLaunch = await phone.relaunchApp();

    expect(nextLaunch.getInventory().stashPaintIds).toEqual(['red', 'blue', 'green']);
  });

  it('do not rewrite the cached full snapshot', async () => {
    const { phone } = await createSyncedPhone();
    const writeText = jest.spyOn(phone.adapters.fileStore, 'writeText');

    await phone.dispatchAndSync(buildOwnEdit('green'));

    expect(writeText.mock.calls.map(([path]) => path)).toEqual([
      'accounts/account/snapshotManifest.json',
    ]);
  });

  it('are not overwritten when one is unreadable', async () => {
    const { server, phone } = await createSyncedPhone();
    server.patches = ['{"truncated'];

    await phone.dispatchAndSync(buildOwnEdit('green'));

    expect(server.patches).toEqual(['{"truncated']);
  });
});

describe('a full snapshot replaces the patches', () => {
  it('after 200 of them', async () => {
    const { server, phone } = await createSyncedPhone();

    for (const index of range(202)) await phone.dispatchAndSync(buildOwnEdit(`paint-${index}`));

    expect(server.patches).toHaveLength(1);
  });

  it.each([
    ['a restore', RESTORE],
    ['a large import', buildOwnEdit(...range(1000).map(index => `paint-${index}`))],
  ])('after %s', async (_, edit) => {
    const { server, phone } = await createSyncedPhone();
    await phone.dispatchAndSync(buildOwnEdit('green'));

    await phone.dispatchAndSync(edit);

    expect(server.patches).toEqual([]);
  });

  it('after a migration, so that an older app sees the newer format', async () => {
    const server = createFakeSyncServer();
    server.content = format1Server.snapshot;
    const firstLaunch = createTestDevice(server);
    await firstLaunch.syncInventory();
    const phone = await firstLaunch.relaunchApp();

    await phone.dispatchAndSync(buildOwnEdit('green'));

    const { content } = await server.snapshotApi.fetchSnapshot(null);
    expect(JSON.parse(content).formatVersion).toBe(2);
  });
});

describe('versions', () => {
  it.each([
    [{ type: 'setPaintsOwned', paintIds: ['red'], owned: false }, []],
    [{ type: 'setPaintsOwned', paintIds: ['red', 'blue'], owned: false }, ['beforeRemoval']],
    [{ type: 'deleteModel', modelId: 'spitfire' }, ['beforeRemoval']],
    [RESTORE, ['beforeRestore']],
  ])('before %j are %j', async (edit, expectedKinds) => {
    const { server, phone } = await createSyncedPhone();

    await phone.dispatchAndSync(edit);

    expect(server.versions.map(version => version.kind)).toEqual(expectedKinds);
  });

  it('are kept before each of 12 offline imports in one sync', async () => {
    const { server, phone } = await createSyncedPhone();
    for (const index of range(12)) {
      await phone.inventory.dispatchEdit([buildOwnEdit(`paint-${index}`)], { isImport: true });
    }

    await phone.syncInventory();

    expect(server.versions.map(version => version.kind)).toEqual(Array(12).fill('beforeImport'));
  });
});

describe('a damaged cache', () => {
  it.each([
    ['a value', '"Spitfire"', '"Spitfirx"'],
    ['a key', '"requirements"', '"requirementx"'],
    ['the format version', '"formatVersion":2', '"formatVersion":3'],
    ['the syntax', '"models":{', '"models":['],
    ['a patch', '\\"value\\":\\"green', '\\"value\\":\\"greex'],
    ['the manifest', '"patches"', '"patchex"'],
  ])('does not reach the server when %s has a changed byte', async (_, text, damagedText) => {
    const { server, phone } = await createSyncedPhone();
    await phone.dispatchAndSync(buildOwnEdit('green'));
    replaceInFiles(phone, text, damagedText);
    const nextLaunch = await phone.relaunchApp();

    await nextLaunch.dispatchAndSync(buildOwnEdit('sand'));

    const expectedInventory = {
      models: { spitfire: { name: 'Spitfire', requirements: [] } },
      stashPaintIds: ['red', 'blue', 'green', 'sand'],
    };
    expect([nextLaunch.getInventory(), await fetchOnNewDevice(server)]).toMatchObject([
      expectedInventory,
      expectedInventory,
    ]);
  });

  it('is shown with a warning while it is still valid', async () => {
    const { phone } = await createSyncedPhone();
    replaceInFiles(phone, '"Spitfire"', '"Spitfirx"');

    const nextLaunch = await phone.relaunchApp();

    expect(nextLaunch.inventory.store.getState()).toMatchObject({
      inventory: { stashPaintIds: ['red', 'blue'] },
      storageProblem: 'unreadable',
    });
  });

  it('loses no queued edit that a changed sequence marks as synced', async () => {
    const { server, phone } = await createSyncedPhone();
    await phone.dispatchEdit(buildOwnEdit('green'));
    await phone.dispatchEdit(buildOwnEdit('sand'));
    replaceInFiles(phone, '":1},"inventory"', '":2},"inventory"');
    const nextLaunch = await phone.relaunchApp();

    await nextLaunch.syncInventory();

    const { stashPaintIds } = await fetchOnNewDevice(server);
    expect(stashPaintIds).toEqual(['red', 'blue', 'green', 'sand']);
  });
});

describe('an invalid inventory', () => {
  const START_BUILD = { type: 'updateModel', modelId: 'spitfire', changes: { status: 'building' } };

  async function createPhoneWithInvalidModel() {
    const { server, phone } = await createSyncedPhone();
    phone.inventory.getSyncedSnapshot().snapshot.inventory.models.spitfire.name = '';
    return { server, phone };
  }

  it('is not sent as a patch', async () => {
    const { server, phone } = await createPhoneWithInvalidModel();

    await phone.dispatchAndSync(START_BUILD);

    expect(server.patches).toEqual([]);
  });

  it('is not sent as a full snapshot', async () => {
    const { server, phone } = await createPhoneWithInvalidModel();
    server.content = null;

    await phone.syncInventory();

    expect(server.content).toBeNull();
  });
});

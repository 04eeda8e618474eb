import { omit } from 'es-toolkit';

import { createFormat1Device } from '../../../../test/createFormat1Device';
import backup from '../../../../test/formatFixtures/format1/backup.json';
import queuedRestore from '../../../../test/formatFixtures/format1/queuedRestore.json';
import server from '../../../../test/formatFixtures/format1/server.json';
import { inventorySchema } from '../inventory';
import { queuedEditSchema } from '../queuedEdit';
import { getLists } from '../selectors';
import { parseSnapshot } from '../snapshotText';
import { parseVersionedJson } from '../storedFormat';

// The backup file is what the format 1 device showed, with its unsynced edits applied.
const EXPECTED_INVENTORY = { ...backup, formatVersion: 2 };

describe('a format 1 device', () => {
  it('shows the same inventory after the upgrade', async () => {
    const device = await createFormat1Device();

    // A deletion no longer changes updatedAt.
    const models = { ...backup.models, tiger: omit(backup.models.tiger, ['updatedAt']) };
    expect(device.getInventory()).toMatchObject({ ...EXPECTED_INVENTORY, models });
  });

  it('has a valid format 2 inventory after its queued edits', async () => {
    const device = await createFormat1Device();

    expect(inventorySchema.safeParse(device.getInventory()).error).toBeUndefined();
  });

  it('keeps every queued edit', async () => {
    const device = await createFormat1Device();

    expect(device.inventory.getPendingEdits()).toHaveLength(25);
  });

  it('does not bring back a list whose creation was undone', async () => {
    const device = await createFormat1Device();

    expect(getLists(device.getInventory()).map(list => list.name)).toEqual(['RAF 1941']);
  });

  it('reads its recovery copy', async () => {
    const { recoveryCopies } = await createFormat1Device();
    const [copy] = await recoveryCopies.loadCopies();

    const { value } = await recoveryCopies.readCopy(copy.id);

    expect(value.models.tiger).toMatchObject({ name: 'Tiger I', revision: 0, deletedAt: null });
  });
});

describe('format 1 text', () => {
  it('is read as a backup file', () => {
    const { value } = parseVersionedJson(inventorySchema, JSON.stringify(backup));

    expect(value).toMatchObject(EXPECTED_INVENTORY);
  });

  it('is read as a queued restore', () => {
    const { value } = parseVersionedJson(queuedEditSchema, JSON.stringify(queuedRestore));

    expect(value.edits[0].inventory).toMatchObject(EXPECTED_INVENTORY);
  });

  it('is read as a server snapshot whose deleted model stays deleted', async () => {
    const { value } = await parseSnapshot({ content: server.snapshot, patches: [] });

    expect(value.snapshot.inventory.models.bismarck.deletedAt).toMatch(/^2027-01-08/);
  });

  it('is unreadable if a collection is malformed', () => {
    const text = JSON.stringify({ ...backup, models: null });

    expect(parseVersionedJson(inventorySchema, text)).toMatchObject({ status: 'unreadable' });
  });
});

import { getRecord, isRecordDeleted } from './deletableRecord';
import { createInverseEdit } from './inverseEdit';
import { getAttachments } from './selectors';
import { buildAttachment, editInventory } from '../../../test/buildInventory';
import { DELETIONS, REQUIREMENT, SYNCED_INVENTORY } from '../../../test/syncedInventory';

const RENAME_MODEL = { type: 'updateModel', modelId: 'spitfire', changes: { name: 'Seafire' } };
const TICK_TODO = { type: 'updateTodoItem', itemId: 'mask', changes: { isDone: true } };
const REDATE_ENTRY = {
  type: 'updateDiaryEntry',
  entryId: 'primer',
  changes: { date: '2027-01-02' },
};
const ADD_PHOTO = {
  type: 'saveAttachments',
  attachments: [buildAttachment({ id: 'wing', diaryEntryId: 'primer' })],
};
const BUY_PAINT = { type: 'setPaintsToBuy', paintIds: ['rust'], toBuy: true };

const CONFLICTS = [
  ['models', RENAME_MODEL],
  ['models', TICK_TODO],
  ['models', ADD_PHOTO],
  ['lists', { type: 'renameList', listId: 'raf', name: 'FAA' }],
  ['lists', { type: 'addPaintsToList', listId: 'raf', paintIds: ['sky'] }],
  ['customPaints', BUY_PAINT],
  ['customPaints', { type: 'updateCustomPaint', paintId: 'rust', changes: { code: 'R1' } }],
  ['customPaints', { type: 'addRequirements', modelId: 'spitfire', requirements: [REQUIREMENT] }],
  ['diaryEntries', REDATE_ENTRY],
  ['diaryEntries', ADD_PHOTO],
  ['todoItems', TICK_TODO],
  ['savedSearches', { type: 'updateSavedSearch', searchId: 'bench', changes: { query: 'spit' } }],
  [
    'attachments',
    {
      type: 'recordDriveChange',
      attachmentId: 'cockpit',
      drivePath: '/cockpit.jpg',
      contentHash: 'b'.repeat(64),
      bytes: 1,
    },
  ],
].map(([collectionName, change]) => ({ ...DELETIONS[collectionName], change }));

function isDeleted(inventory, key): boolean {
  return isRecordDeleted(inventory, getRecord(inventory, key));
}

describe('a deletion', () => {
  it.each(Object.values(DELETIONS))(
    'by $edit.type applies to an unchanged record',
    ({ key, edit }) => {
      expect(isDeleted(editInventory(SYNCED_INVENTORY, edit), key)).toBe(true);
    },
  );

  it.each(CONFLICTS)(
    'by $edit.type is skipped after an unseen $change.type',
    ({ key, edit, change }) => {
      expect(isDeleted(editInventory(SYNCED_INVENTORY, change, edit), key)).toBe(false);
    },
  );

  it.each(CONFLICTS)(
    'by $edit.type is reversed by a later $change.type',
    ({ key, edit, change }) => {
      expect(isDeleted(editInventory(SYNCED_INVENTORY, edit, change), key)).toBe(false);
    },
  );

  it('of a to-do does not keep its model from being deleted', () => {
    const inventory = editInventory(
      SYNCED_INVENTORY,
      DELETIONS.todoItems.edit,
      DELETIONS.models.edit,
    );

    expect(isDeleted(inventory, DELETIONS.models.key)).toBe(true);
  });
});

describe('a deleted custom paint', () => {
  const deleted = editInventory(SYNCED_INVENTORY, DELETIONS.customPaints.edit);

  it('leaves the stash, the lists and the barcodes', () => {
    expect([deleted.stashPaintIds, deleted.lists.raf.paintIds, deleted.paintIdByBarcode]).toEqual([
      [],
      [],
      {},
    ]);
  });

  it("keeps another device's stock change when the edit that undeleted it is undone", () => {
    const undeleted = editInventory(deleted, BUY_PAINT);
    const stockEdit = { type: 'updatePaintStock', paintIds: ['rust'], changes: { quantity: 3 } };

    const { paintStates } = editInventory(
      undeleted,
      stockEdit,
      createInverseEdit(deleted, undeleted),
    );

    expect(paintStates.rust).toMatchObject({
      owned: true,
      toBuy: false,
      quantity: 3,
      storageLocation: 'Drawer',
    });
  });

  it('returns with its stock, lists and barcodes when it is put on To-buy', () => {
    expect(editInventory(deleted, BUY_PAINT)).toMatchObject({
      paintStates: { rust: { owned: true, toBuy: true, storageLocation: 'Drawer' } },
      stashPaintIds: ['rust'],
      toBuyPaintIds: ['rust'],
      lists: { raf: { paintIds: ['rust'] } },
      paintIdByBarcode: { 12345670: 'rust' },
    });
  });
});

describe('a deleted diary entry', () => {
  const deleted = editInventory(SYNCED_INVENTORY, DELETIONS.diaryEntries.edit);

  it('takes its photos with it', () => {
    expect(getAttachments(deleted, 'spitfire')).toEqual([]);
  });

  it('returns with its photos', () => {
    expect(getAttachments(editInventory(deleted, REDATE_ENTRY), 'spitfire')).toHaveLength(1);
  });
});

describe('a required paint that one device removes and another changes', () => {
  const target = { modelId: 'spitfire' };
  const removal = {
    ...target,
    type: 'removeRequirements',
    requirementIds: ['exhaust'],
    previous: [REQUIREMENT],
  };
  const change = {
    ...target,
    type: 'updateRequirement',
    requirementId: 'exhaust',
    changes: { usage: 'Stains' },
    previous: REQUIREMENT,
  };

  it.each([
    [removal, change],
    [change, removal],
  ])('stays in sync order %#', (first, second) => {
    const { models } = editInventory(SYNCED_INVENTORY, first, second);

    expect(models.spitfire.requirements).toMatchObject([{ usage: 'Stains' }]);
  });
});

import { findConflictNotices } from './conflictNotices';
import { createQueuedEdit } from './queuedEdit';
import { editInventory } from '../../../test/buildInventory';
import { DELETIONS, SYNCED_INVENTORY } from '../../../test/syncedInventory';

function renameModel(name: string, previousName = 'Spitfire') {
  return {
    type: 'updateModel',
    modelId: 'spitfire',
    changes: { name },
    previous: { name: previousName },
  };
}

function setLocation(storageLocation: string) {
  const previous = { storageLocation: 'Drawer' };
  return { type: 'updatePaintStock', paintIds: ['rust'], changes: { storageLocation }, previous };
}

function findNotices(otherDeviceEdits, ownEdits) {
  const queuedEdits = ownEdits.map((edit, index) =>
    createQueuedEdit({ streamId: 'stream', sequence: index + 1, editedAt: '' }, [edit]),
  );
  return findConflictNotices(editInventory(SYNCED_INVENTORY, ...otherDeviceEdits), queuedEdits);
}

describe('findConflictNotices', () => {
  it('names the record of a skipped deletion', () => {
    const notices = findNotices([renameModel('Seafire')], [DELETIONS.models.edit]);

    expect(notices).toEqual([{ id: expect.any(String), recordName: 'Seafire' }]);
  });

  it('names the value that a one-line field had on the other device', () => {
    const notices = findNotices([renameModel('Seafire')], [renameModel('Spiteful')]);

    expect(notices).toMatchObject([
      { recordName: 'Spiteful', replaced: { fieldName: 'name', value: 'Seafire' } },
    ]);
  });

  it('names the paint of a replaced storage location', () => {
    const notices = findNotices([setLocation('Rack')], [setLocation('Desk')]);

    expect(notices).toMatchObject([{ paintId: 'rust', replaced: { value: 'Rack' } }]);
  });

  it('finds none if both devices entered the same value', () => {
    expect(findNotices([renameModel('Seafire')], [renameModel('Seafire')])).toEqual([]);
  });

  it('finds none if both devices deleted the record', () => {
    expect(findNotices([DELETIONS.models.edit], [DELETIONS.models.edit])).toEqual([]);
  });

  it("finds none between a device's own consecutive edits", () => {
    expect(findNotices([], [renameModel('Seafire'), renameModel('Spiteful', 'Seafire')])).toEqual(
      [],
    );
  });
});

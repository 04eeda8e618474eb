import type { InventoryEdit } from './applyEdit';
import { createInverseEdit } from './inverseEdit';
import { buildAttachment, buildInventory, editInventory } from '../../../test/buildInventory';

const BEFORE = buildInventory(
  { type: 'setPaintsOwned', paintIds: ['red', 'green', 'blue'], owned: true },
  { type: 'setPaintsToBuy', paintIds: ['sky'], toBuy: true },
  { type: 'createList', listId: 'raf', name: 'RAF' },
  { type: 'addPaintsToList', listId: 'raf', paintIds: ['red', 'green'] },
  { type: 'createModels', models: [{ id: 'spitfire', name: 'Spitfire' }] },
  { type: 'saveAttachments', attachments: [buildAttachment()] },
);

/** Applies edit, then laterEdits, then the inverse of edit as the queue would store it. */
function undoEdit(edit: InventoryEdit, ...laterEdits: InventoryEdit[]) {
  const after = editInventory(BEFORE, edit);
  const inverseEdit = JSON.parse(JSON.stringify(createInverseEdit(BEFORE, after)));
  return editInventory(after, ...laterEdits, inverseEdit);
}

describe('createInverseEdit', () => {
  it.each<InventoryEdit>([
    { type: 'setPaintsOwned', paintIds: ['green'], owned: false },
    { type: 'setPaintsOwned', paintIds: ['sky', 'ochre'], owned: true },
    { type: 'setTypeFavorite', typeId: 'acrylics', favorite: true },
    { type: 'removePaintsFromList', listId: 'raf', paintIds: ['red'] },
    { type: 'movePaintInList', listId: 'raf', paintId: 'red', toIndex: 1 },
    { type: 'deleteList', listId: 'raf' },
    { type: 'createModels', models: [{ id: 'yamato', name: 'Yamato' }] },
    { type: 'deleteModel', modelId: 'spitfire' },
    { type: 'removeAttachments', attachmentIds: ['cockpit'] },
  ])('restores the previous inventory after $type', edit => {
    expect(undoEdit(edit)).toEqual(BEFORE);
  });

  it('keeps a paint that was added to the list after the undone removal', () => {
    const { lists } = undoEdit(
      { type: 'removePaintsFromList', listId: 'raf', paintIds: ['red'] },
      { type: 'addPaintsToList', listId: 'raf', paintIds: ['sky'] },
    );

    expect(lists.raf.paintIds).toEqual(['red', 'green', 'sky']);
  });

  it('keeps a created model that received notes afterwards', () => {
    const { models } = undoEdit(
      { type: 'createModels', models: [{ id: 'yamato', name: 'Yamato' }] },
      { type: 'setModelNotes', modelId: 'yamato', notes: 'Hull done', previousNotes: '' },
    );

    expect(models.yamato.notes).toBe('Hull done');
  });

  it('keeps stashPaintIds consistent with a paint state that changed again', () => {
    const { paintStates, stashPaintIds } = undoEdit(
      { type: 'setPaintsOwned', paintIds: ['ochre'], owned: true },
      { type: 'setPaintsFavorite', paintIds: ['ochre'], favorite: true },
    );

    expect([paintStates.ochre.owned, stashPaintIds.includes('ochre')]).toEqual([true, true]);
  });

  it('does not duplicate a paint that was added to the list again', () => {
    const { lists } = undoEdit(
      { type: 'removePaintsFromList', listId: 'raf', paintIds: ['red'] },
      { type: 'addPaintsToList', listId: 'raf', paintIds: ['red'] },
    );

    expect(lists.raf.paintIds).toEqual(['green', 'red']);
  });

  it('holds only the changed elements of an array', () => {
    const after = editInventory(BEFORE, {
      type: 'setPaintsOwned',
      paintIds: ['green'],
      owned: false,
    });

    expect(createInverseEdit(BEFORE, after).changes.stashPaintIds).toEqual({
      kind: 'array',
      startIndex: 1,
      before: ['green'],
      after: [],
    });
  });
});

import { buildInventory } from '../../../test/buildInventory';

function buildNoteEdit(paintId: string, note: string) {
  return { type: 'setPaintNote', paintId, note, previousNote: '' };
}

it('keeps the notes that two devices wrote for one paint', () => {
  const inventory = buildInventory(buildNoteEdit('red', 'Thin 1:1'), buildNoteEdit('red', 'Stir'));

  expect(inventory.paintStates.red.note).toBe('Thin 1:1\n\n———\n\nStir');
});

it('keeps the notes of two ids that the catalog merged', () => {
  const inventory = buildInventory(buildNoteEdit('red', 'Thin 1:1'), buildNoteEdit('old', 'Stir'), {
    type: 'replacePaintIds',
    newIdByOldId: { old: 'red' },
  });

  expect(inventory.paintStates.red.note).toBe('Thin 1:1\nStir');
});

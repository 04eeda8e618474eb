import { EMPTY_INVENTORY } from './inventory';
import { prependReinsertion } from './prependReinsertion';
import { getDiaryEntries, getModels } from './selectors';
import { buildInventory } from '../../../test/buildInventory';
import { SYNCED_INVENTORY } from '../../../test/syncedInventory';

const EDITS = [
  { type: 'setModelNotes', modelId: 'spitfire', notes: 'Wings glued', previousNotes: '' },
];

describe('notes saved after a restore dropped their model', () => {
  const inventory = buildInventory(...prependReinsertion(EDITS, SYNCED_INVENTORY, EMPTY_INVENTORY));

  it('are kept', () => {
    expect(getModels(inventory)).toMatchObject([{ name: 'Spitfire', notes: 'Wings glued' }]);
  });

  it("bring back the model's diary", () => {
    expect(getDiaryEntries(inventory, 'spitfire')).toMatchObject([{ text: 'Primed' }]);
  });

  it('bring back no other record', () => {
    expect(inventory.lists).toEqual({});
  });
});

it('adds no edit if nothing was dropped', () => {
  expect(prependReinsertion(EDITS, SYNCED_INVENTORY, SYNCED_INVENTORY)).toEqual(EDITS);
});

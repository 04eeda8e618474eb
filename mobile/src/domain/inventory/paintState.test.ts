import { getPaintState } from './paintState';
import { buildInventory } from '../../../test/buildInventory';

describe('paint state edits', () => {
  it('clears toBuy when owned is set to true', () => {
    const inventory = buildInventory(
      { type: 'setPaintsToBuy', paintIds: ['red'], toBuy: true },
      { type: 'setPaintsOwned', paintIds: ['red'], owned: true },
    );

    expect(inventory).toMatchObject({ stashPaintIds: ['red'], toBuyPaintIds: [] });
  });

  it('keeps owned when toBuy is set to true', () => {
    const inventory = buildInventory(
      { type: 'setPaintsOwned', paintIds: ['red'], owned: true },
      { type: 'setPaintsToBuy', paintIds: ['red'], toBuy: true },
    );

    expect(getPaintState(inventory, 'red')).toMatchObject({ owned: true, toBuy: true });
  });

  it('lists a paint once in the stash when it is marked owned twice', () => {
    const inventory = buildInventory(
      { type: 'setPaintsOwned', paintIds: ['red', 'blue'], owned: true },
      { type: 'setPaintsOwned', paintIds: ['red'], owned: true },
    );

    expect(inventory.stashPaintIds).toEqual(['red', 'blue']);
  });

  it('keeps favorite when owned is set to false', () => {
    const inventory = buildInventory(
      { type: 'setPaintsFavorite', paintIds: ['red'], favorite: true },
      { type: 'setPaintsOwned', paintIds: ['red'], owned: false },
    );

    expect(getPaintState(inventory, 'red').favorite).toBe(true);
  });
});

import { buildInventory } from '../../../test/buildInventory';
import {
  buildStash,
  getOwnership,
  LARGE_POT,
  OTHER_PAINT,
  SMALL_POT,
} from '../../../test/variantGroup';

describe('selectOwnership', () => {
  it.each([
    ['owned', 'setPaintsOwned'],
    ['toBuy', 'setPaintsToBuy'],
    ['favorite', 'setPaintsFavorite'],
  ])('sets %s for every size when one size has it', (flagName, type) => {
    const ownership = getOwnership(buildInventory({ type, paintIds: ['large'], [flagName]: true }));

    expect(ownership.getGroupState(SMALL_POT)[flagName]).toBe(true);
  });

  it('owns a size that is not the default one when the default one is owned', () => {
    expect(getOwnership(buildStash({ small: {} })).isOwned(LARGE_POT)).toBe(true);
  });

  it('does not own a paint of another group', () => {
    expect(getOwnership(buildStash({ small: {} })).isOwned(OTHER_PAINT)).toBe(false);
  });

  it('sums the quantities of the owned sizes', () => {
    const ownership = getOwnership(buildStash({ small: { quantity: 2 }, large: { quantity: 3 } }));

    expect(ownership.getGroupState(SMALL_POT).quantity).toBe(5);
  });

  it('names the location of each owned size', () => {
    const stash = buildStash({
      small: { storageLocation: 'Rack A' },
      large: { storageLocation: 'Drawer' },
    });

    expect(getOwnership(stash).getGroupState(SMALL_POT).storageLocation).toBe('Rack A, Drawer');
  });
});

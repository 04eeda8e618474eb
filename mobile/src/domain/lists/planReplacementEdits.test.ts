import { planReplacementEdits } from './planReplacementEdits';
import { editInventory } from '../../../test/buildInventory';
import { buildRequirement } from '../../../test/buildRequirement';
import { buildStash, groupCatalog, OTHER_PAINT, SMALL_POT } from '../../../test/variantGroup';
import { hasMissingPaint } from '../models/readiness';
import { createStashIndex } from '../models/stashIndex';

function replaceListedPaint(stockByPaintId = {}) {
  const inventory = buildStash(
    stockByPaintId,
    { type: 'setPaintsToBuy', paintIds: ['large'], toBuy: true, quantity: 2 },
    {
      type: 'createModels',
      models: [{ id: 'zero', name: 'Zero', requirements: [buildRequirement(SMALL_POT)] }],
    },
  );
  return editInventory(
    inventory,
    ...planReplacementEdits(groupCatalog, inventory, SMALL_POT, OTHER_PAINT),
  );
}

it('takes the original off To-buy', () => {
  expect(replaceListedPaint().toBuyPaintIds).toEqual([]);
});

it('settles the need of the model', () => {
  const inventory = replaceListedPaint();

  const stash = createStashIndex(groupCatalog, inventory);
  expect(hasMissingPaint(inventory.models.zero.requirements, stash)).toBe(false);
});

it('buys the replacement in the listed quantity', () => {
  expect(replaceListedPaint().paintStates.other).toMatchObject({ owned: true, quantity: 2 });
});

it('keeps the quantity of a replacement that is already owned', () => {
  expect(replaceListedPaint({ other: { quantity: 1 } }).paintStates.other.quantity).toBe(1);
});

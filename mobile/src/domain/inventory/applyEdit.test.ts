import { applyEdits } from './applyEdit';
import { EMPTY_INVENTORY } from './inventory';

// An import dispatches these, and a new reference would invalidate each cache that is keyed by it.
it.each([
  { type: 'saveCustomPaints', paints: [] },
  { type: 'setPaintsToBuy', paintIds: [], toBuy: true },
  { type: 'setPaintStocks', stockByPaintId: {} },
])('returns the same inventory for $type without paints', edit => {
  expect(applyEdits(EMPTY_INVENTORY, [edit], '2027-01-01T00:00:00.000Z')).toBe(EMPTY_INVENTORY);
});

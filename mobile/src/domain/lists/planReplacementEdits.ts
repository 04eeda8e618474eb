import type { Catalog } from '../catalog/catalog';
import type { Paint } from '../catalog/paint';
import type { InventoryEdit } from '../inventory/applyEdit';
import type { Inventory } from '../inventory/inventory';
import { getModels } from '../inventory/selectors';
import { selectStashIndex } from '../models/stashIndex';
import { planAlternativeEdits } from '../models/substituteChoice';
import { selectOwnership } from '../ownership/ownership';
import { planPurchaseEdits, planToBuyEdits } from '../ownership/ownershipEdits';

/**
 * Takes paint off To-buy, and gives replacement to the models that lack paint. A replacement that is
 * not owned is bought, in the quantity that was listed.
 */
export function planReplacementEdits(
  catalog: Catalog,
  inventory: Inventory,
  paint: Paint,
  replacement: Paint,
): InventoryEdit[] {
  const ownership = selectOwnership(catalog, inventory);
  const stash = selectStashIndex(catalog, inventory);
  const { toBuyQuantity } = ownership.getGroupState(paint);
  const purchaseEdits = ownership.isOwned(replacement)
    ? []
    : planPurchaseEdits(ownership, [replacement], toBuyQuantity);
  return [
    ...planAlternativeEdits(getModels(inventory), paint, replacement, stash),
    ...planToBuyEdits(ownership, [paint], false),
    ...purchaseEdits,
  ];
}

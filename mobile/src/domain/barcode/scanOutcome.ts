import type { Catalog } from '../catalog/catalog';
import type { Paint } from '../catalog/paint';
import type { Inventory } from '../inventory/inventory';
import { getPaintState, type PaintState } from '../inventory/paintState';

export type ScanOutcome = 'added' | 'restocked' | 'alreadyOwned';

/** Returns `paint` if it is owned, or else an owned size or release of it. */
export function findOwnedVariant(
  paint: Paint,
  catalog: Catalog,
  inventory: Inventory,
): Paint | undefined {
  return [paint, ...catalog.getVariants(paint)].find(
    ({ id }) => getPaintState(inventory, id).owned,
  );
}

/** Scanning an owned paint never raises its quantity, because it may be the same pot. */
export function getScanOutcome({ owned, toBuy, isLowStock }: PaintState): ScanOutcome {
  if (!owned) return 'added';
  return toBuy || isLowStock ? 'restocked' : 'alreadyOwned';
}

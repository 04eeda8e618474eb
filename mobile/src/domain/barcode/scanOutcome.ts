import type { Paint } from '../catalog/paint';
import type { InventoryEdit } from '../inventory/applyEdit';
import { planMoveEdits } from '../ownership/locations';
import type { GroupState, Ownership } from '../ownership/ownership';
import { planPurchaseEdits } from '../ownership/ownershipEdits';

export type ScanOutcome = 'added' | 'restocked' | 'alreadyOwned';

/** Scanning an owned paint never raises its quantity, because it may be the same pot. */
export function getScanOutcome({ owned, toBuy, isLowStock }: GroupState): ScanOutcome {
  if (!owned) return 'added';
  return toBuy || isLowStock ? 'restocked' : 'alreadyOwned';
}

/** Adds the scanned pot as getScanOutcome says, and moves it to storageLocation if that is set. */
export function planScanEdits(
  ownership: Ownership,
  paint: Paint,
  storageLocation: string | null,
): InventoryEdit[] {
  const isNewPot = getScanOutcome(ownership.getGroupState(paint)) !== 'alreadyOwned';
  const purchaseEdits = isNewPot ? planPurchaseEdits(ownership, [paint]) : [];
  if (storageLocation === null) return purchaseEdits;
  // The other sizes of the paint stay where they are.
  const variants = ownership.getVariantStates(paint).filter(variant => isNewPot || variant.owned);
  return [...purchaseEdits, ...planMoveEdits(variants.slice(0, 1), storageLocation)];
}

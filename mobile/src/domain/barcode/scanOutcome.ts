import type { GroupState } from '../ownership/ownership';

export type ScanOutcome = 'added' | 'restocked' | 'alreadyOwned';

/** Scanning an owned paint never raises its quantity, because it may be the same pot. */
export function getScanOutcome({ owned, toBuy, isLowStock }: GroupState): ScanOutcome {
  if (!owned) return 'added';
  return toBuy || isLowStock ? 'restocked' : 'alreadyOwned';
}

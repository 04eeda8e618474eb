import {
  getEntitlementStatus,
  getTrialDaysLeft,
  type Entitlement,
} from '../../domain/account/entitlement';
import { useEntitlementStore } from '../../store/services';
import { useCurrentTimeMs } from '../device/useCurrentTimeMs';

interface EntitlementSummary extends Entitlement {
  trialDaysLeft: number;
}

/** The entitlement with its status as of now; null until it has been loaded. */
export function useEntitlementSummary(): EntitlementSummary | null {
  const entitlement = useEntitlementStore(state => state.entitlement);
  const timeMs = useCurrentTimeMs();
  if (entitlement === null) return null;
  return {
    ...entitlement,
    status: getEntitlementStatus(entitlement, timeMs),
    trialDaysLeft: getTrialDaysLeft(entitlement, timeMs),
  };
}

import {
  getEntitlementStatus,
  getTrialDaysLeft,
  type Entitlement,
} from '../../domain/account/entitlement';
import { useEntitlementStore } from '../../store/services';
import { useCurrentTimeMs } from '../device/useCurrentTimeMs';

interface EntitlementSummary extends Entitlement {
  trialDaysLeft: number;
  /** True if status is expired only because the device has not heard of a renewal. */
  isRenewalUnconfirmed: boolean;
}

/** The entitlement with its status as of now; null until it has been loaded. */
export function useEntitlementSummary(): EntitlementSummary | null {
  const entitlement = useEntitlementStore(state => state.entitlement);
  const timeMs = useCurrentTimeMs();
  if (entitlement === null) return null;
  const status = getEntitlementStatus(entitlement, timeMs);
  return {
    ...entitlement,
    status,
    isRenewalUnconfirmed: status === 'expired' && entitlement.status === 'active',
    trialDaysLeft: getTrialDaysLeft(entitlement, timeMs),
  };
}

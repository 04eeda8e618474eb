import { useEffect } from 'react';

import { useEntitlementSummary } from './useEntitlementSummary';
import { useAppNavigation } from '../../routes/appRoutes';
import { useAccountServices, useEntitlementStore } from '../../store/services';

/** Opens the Paywall when the entitlement is found expired, and after each refused edit. */
export function usePaywallTriggers(): void {
  const navigation = useAppNavigation();
  const isExpired = useEntitlementSummary()?.status === 'expired';
  // A subscription can have renewed while the app was closed.
  const isRenewalUnchecked = useEntitlementStore(
    state => state.entitlement?.status === 'active' && !state.hasRefreshEnded,
  );
  const { checkExpiry, onEditRefused } = useAccountServices().entitlement;

  useEffect(() => {
    if (isExpired) checkExpiry();
  }, [checkExpiry, isExpired]);

  useEffect(() => {
    if (isExpired && !isRenewalUnchecked) navigation.navigate('Paywall');
  }, [isExpired, isRenewalUnchecked, navigation]);

  useEffect(() => onEditRefused(() => navigation.navigate('Paywall')), [navigation, onEditRefused]);
}

import { useEffect } from 'react';

import { useEntitlementSummary } from './useEntitlementSummary';
import { useAppNavigation } from '../navigation/routes';
import { useEntitlementStore } from '../store/entitlementStore';

/** Opens the Paywall when the entitlement is found expired, and after each refused edit. */
export function usePaywallTriggers(): void {
  const navigation = useAppNavigation();
  const isExpired = useEntitlementSummary()?.status === 'expired';
  const onEditRefused = useEntitlementStore(state => state.onEditRefused);

  useEffect(() => {
    if (isExpired) navigation.navigate('Paywall');
  }, [isExpired, navigation]);

  useEffect(() => onEditRefused(() => navigation.navigate('Paywall')), [navigation, onEditRefused]);
}

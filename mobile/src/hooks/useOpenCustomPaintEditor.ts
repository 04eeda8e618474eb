import { useAppNavigation, type AppParamList } from '../navigation/routes';
import { useEntitlementStore } from '../store/entitlementStore';

/** The returned function opens the Paywall instead when the entitlement has expired. */
export function useOpenCustomPaintEditor(): (params?: AppParamList['CustomPaintEditor']) => void {
  const navigation = useAppNavigation();
  const requireEditAccess = useEntitlementStore(state => state.requireEditAccess);
  return (params = {}) => {
    if (requireEditAccess()) navigation.navigate('CustomPaintEditor', params);
  };
}

import { useEntitlementStore } from '../../store/entitlementStore';

type EditGuard = <Args extends unknown[]>(
  openEditor: (...args: Args) => void,
) => (...args: Args) => void;

/** Returns a wrapper that opens the Paywall instead of an editor when the entitlement is expired. */
export function useEditGuard(): EditGuard {
  const requireEditAccess = useEntitlementStore(state => state.requireEditAccess);
  return openEditor =>
    (...args) => {
      if (requireEditAccess()) openEditor(...args);
    };
}

import { useAccountServices } from '../../store/services';

type EditGuard = <Args extends unknown[]>(
  openEditor: (...args: Args) => void,
) => (...args: Args) => void;

/** Returns a wrapper that opens the Paywall instead of an editor when the entitlement is expired. */
export function useEditGuard(): EditGuard {
  const { requireEditAccess } = useAccountServices().entitlement;
  return openEditor =>
    (...args) => {
      if (requireEditAccess()) openEditor(...args);
    };
}

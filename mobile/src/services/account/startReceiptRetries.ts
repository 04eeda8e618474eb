import type { EntitlementService } from './entitlementService';
import type { Unsubscribe } from '../../adapters/Lifecycle';
import { getBackoffDelayMs } from '../../domain/getBackoffDelayMs';

/** Sends a receipt again until the server accepts or refuses it, or the result is called. */
export function startReceiptRetries(entitlement: EntitlementService): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  const unsubscribe = entitlement.onReceiptChecked(problem => {
    clearTimeout(retryTimer);
    failureCount = problem === 'unconfirmed' ? failureCount + 1 : 0;
    if (failureCount === 0) return;
    retryTimer = setTimeout(entitlement.refreshEntitlement, getBackoffDelayMs(failureCount));
  });
  return () => {
    unsubscribe();
    clearTimeout(retryTimer);
  };
}

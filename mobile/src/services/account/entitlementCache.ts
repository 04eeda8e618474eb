import type { Adapters } from '../../adapters/Adapters';
import { entitlementSchema, type Entitlement } from '../../domain/account/entitlement';
import { parseStoredJson } from '../../domain/parseStoredJson';
import { getAccountPath } from '../accountStorage';

interface EntitlementCache {
  readEntitlement(): Promise<Entitlement | null>;
  writeEntitlement(entitlement: Entitlement): Promise<void>;
}

/** The last entitlement that the server reported for accountId. */
export function createEntitlementCache(
  { keyValueStore, logger }: Pick<Adapters, 'keyValueStore' | 'logger'>,
  accountId: string,
): EntitlementCache {
  const key = `${getAccountPath(accountId)}/entitlement`;
  return {
    readEntitlement: async () =>
      parseStoredJson(entitlementSchema, await keyValueStore.getItem(key), error =>
        logger.logError('parseEntitlement', error),
      ),
    writeEntitlement: entitlement => keyValueStore.setItem(key, JSON.stringify(entitlement)),
  };
}

import type { KeyValueStore } from '../../adapters/KeyValueStore';
import { entitlementSchema, type Entitlement } from '../../domain/account/entitlement';
import { parseStoredJson } from '../../domain/parseStoredJson';
import { getAccountPath } from '../accountStorage';

interface EntitlementCache {
  readEntitlement(): Promise<Entitlement | null>;
  writeEntitlement(entitlement: Entitlement): Promise<void>;
}

/** The last entitlement that the server reported for accountId. */
export function createEntitlementCache(store: KeyValueStore, accountId: string): EntitlementCache {
  const key = `${getAccountPath(accountId)}/entitlement`;
  return {
    readEntitlement: async () => parseStoredJson(entitlementSchema, await store.getItem(key)),
    writeEntitlement: entitlement => store.setItem(key, JSON.stringify(entitlement)),
  };
}

import type { KeyValueStore } from '../../adapters/KeyValueStore';
import { entitlementSchema, type Entitlement } from '../../domain/account/entitlement';
import { parseStoredJson } from '../../domain/parseStoredJson';

interface EntitlementCache {
  readEntitlement(): Promise<Entitlement | null>;
  writeEntitlement(entitlement: Entitlement): Promise<void>;
  removeEntitlement(): Promise<void>;
}

/** The last entitlement that the server reported for accountId. */
export function createEntitlementCache(store: KeyValueStore, accountId: string): EntitlementCache {
  const key = `entitlement/${accountId}`;
  return {
    readEntitlement: async () => parseStoredJson(entitlementSchema, await store.getItem(key)),
    writeEntitlement: entitlement => store.setItem(key, JSON.stringify(entitlement)),
    removeEntitlement: () => store.removeItem(key),
  };
}

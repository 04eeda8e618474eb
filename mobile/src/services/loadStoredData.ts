import type { Services } from './createServices';

/** Reads what the device holds of the account. A repeated call reads no file again. Never rejects. */
export async function loadAccountData(services: Services, accountId: string): Promise<void> {
  const { entitlement, inventory, sync } = services.getAccountServices(accountId);
  await Promise.all([
    entitlement.loadEntitlement(),
    inventory.loadInventory(),
    sync.loadLastSyncTime(),
    services.catalog.readCache(),
  ]);
}

/** Reads everything that the first screen needs, without a request. Never rejects. */
export async function loadStoredData(services: Services): Promise<void> {
  await services.signIn.loadSession();
  const { account } = services.signIn.store.getState();
  if (account) await loadAccountData(services, account.id);
}

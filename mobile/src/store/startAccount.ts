import type { Unsubscribe } from '../adapters/Lifecycle';
import { startAutomaticCopying } from '../services/attachments/startAutomaticCopying';
import { followPaintRenames } from '../services/catalog/followPaintRenames';
import type { Services } from '../services/createServices';
import { startLiveUpdates } from '../services/sync/liveUpdates';
import { startAutomaticSync } from '../services/sync/startAutomaticSync';

/** Loads the account's data and keeps it current until the returned function is called. */
export function startAccount(services: Services, accountId: string): Unsubscribe {
  const { adapters, catalog, shops } = services;
  const { billing, lifecycle } = adapters;
  const { attachments, connection, entitlement, inventory, sync } =
    services.getAccountServices(accountId);

  function refreshServerData(): void {
    void entitlement.refreshEntitlement();
    void catalog.refreshCatalog();
    void shops.refreshShops();
  }

  let isStopped = false;
  const subscriptions = [
    billing.onPurchaseUpdate(entitlement.refreshEntitlement),
    followPaintRenames(catalog, inventory),
  ];

  /** Home renders from the inventory alone, and its palette and favorites from the catalog. */
  async function loadStoredData(): Promise<void> {
    await Promise.all([inventory.loadInventory(), catalog.checkCache()]);
    await lifecycle.waitUntilIdle();
    await catalog.readCache();
    await lifecycle.waitUntilIdle();
  }

  function connectToServer(): void {
    if (isStopped) return;
    refreshServerData();
    subscriptions.push(
      lifecycle.onResume(refreshServerData),
      lifecycle.onConnectivityChange(isConnected => isConnected && refreshServerData()),
      startAutomaticSync({ inventory, lifecycle, sync }),
      startAutomaticCopying({ attachments, inventory, lifecycle, sync }),
      startLiveUpdates(adapters, connection, {
        catalog: catalog.refreshCatalog,
        entitlement: entitlement.refreshEntitlement,
        shops: shops.refreshShops,
        snapshot: sync.syncAnnouncedSnapshot,
      }),
    );
  }

  void entitlement.loadEntitlement();
  void sync.loadLastSyncTime();
  void loadStoredData().then(connectToServer);

  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

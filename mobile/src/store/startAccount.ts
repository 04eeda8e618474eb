import type { Unsubscribe } from '../adapters/Lifecycle';
import { startAutomaticCopying } from '../services/attachments/startAutomaticCopying';
import { followPaintRenames } from '../services/catalog/followPaintRenames';
import type { Services } from '../services/createServices';
import { startLiveUpdates } from '../services/sync/liveUpdates';
import { startAutomaticSync } from '../services/sync/startAutomaticSync';

/** Loads the account's data and keeps it current until the returned function is called. */
export function startAccount(services: Services, accountId: string): Unsubscribe {
  const { billing, lifecycle } = services.adapters;
  const { attachments, connection, entitlement, inventory, sync } =
    services.getAccountServices(accountId);
  const { refreshShops } = services.shops;

  void inventory.loadInventory();
  void entitlement.loadEntitlement().finally(entitlement.refreshEntitlement);
  void services.catalog.refreshCatalog();
  void refreshShops();

  const subscriptions = [
    followPaintRenames(services.catalog, inventory),
    lifecycle.onResume(services.catalog.refreshCatalog),
    lifecycle.onConnectivityChange(isConnected => isConnected && services.catalog.refreshCatalog()),
    lifecycle.onResume(entitlement.refreshEntitlement),
    lifecycle.onConnectivityChange(isConnected => isConnected && entitlement.refreshEntitlement()),
    billing.onPurchaseUpdate(entitlement.refreshEntitlement),
    lifecycle.onResume(refreshShops),
    startAutomaticSync({ inventory, lifecycle, sync }),
    startAutomaticCopying({ attachments, inventory, lifecycle, sync }),
    startLiveUpdates(services.adapters, connection, {
      catalog: services.catalog.refreshCatalog,
      entitlement: entitlement.refreshEntitlement,
      shops: refreshShops,
      snapshot: sync.syncAnnouncedSnapshot,
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

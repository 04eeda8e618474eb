import type { Stores } from './createStores';
import type { Unsubscribe } from '../adapters/Lifecycle';
import { followPaintRenames } from '../services/catalog/followPaintRenames';
import type { Services } from '../services/createServices';

/** Loads the account's data and keeps it current until the returned function is called. */
export function startAccount(services: Services, stores: Stores, accountId: string): Unsubscribe {
  const { lifecycle } = services.adapters;
  const { entitlement, inventory } = services.getAccountServices(accountId);
  // The stores subscribe to the services, so they must exist before anything loads.
  stores.getAccountStores(accountId);

  void inventory.loadInventory();
  void entitlement.loadEntitlement().finally(entitlement.refreshEntitlement);
  void services.catalog.refreshCatalog();

  const subscriptions = [
    followPaintRenames(services.catalog, inventory),
    lifecycle.onResume(services.catalog.refreshCatalog),
    lifecycle.onConnectivityChange(isConnected => isConnected && services.catalog.refreshCatalog()),
    lifecycle.onResume(entitlement.refreshEntitlement),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

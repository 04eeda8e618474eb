import type { Unsubscribe } from '../adapters/Lifecycle';
import { startReceiptRetries } from './account/startReceiptRetries';
import { startAutomaticCopying } from './attachments/startAutomaticCopying';
import { followPaintRenames } from './catalog/followPaintRenames';
import type { Services } from './createServices';
import { loadAccountData } from './loadStoredData';
import { followShopCorrections } from './shops/followShopCorrections';
import { startLiveUpdates } from './sync/liveUpdates';
import { startAutomaticSync } from './sync/startAutomaticSync';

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
    startReceiptRetries(entitlement),
    followPaintRenames(catalog, inventory),
    followShopCorrections(shops, inventory),
  ];

  function connectToServer(): void {
    if (isStopped) return;
    refreshServerData();
    subscriptions.push(
      lifecycle.onResume(refreshServerData),
      lifecycle.onConnectivityChange(isConnected => isConnected && refreshServerData()),
      startAutomaticSync({ inventory, lifecycle, sync }),
      startAutomaticCopying({ adapters, attachments, entitlement, inventory }),
      startLiveUpdates(adapters, connection, {
        catalog: catalog.refreshCatalog,
        entitlement: entitlement.refreshEntitlement,
        shops: shops.refreshShops,
        snapshot: sync.syncAnnouncedSnapshot,
      }),
    );
  }

  void loadAccountData(services, accountId).then(connectToServer);

  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

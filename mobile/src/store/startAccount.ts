import { delay } from 'es-toolkit';

import type { Unsubscribe } from '../adapters/Lifecycle';
import { startAutomaticCopying } from '../services/attachments/startAutomaticCopying';
import { followPaintRenames } from '../services/catalog/followPaintRenames';
import type { Services } from '../services/createServices';
import { startLiveUpdates } from '../services/sync/liveUpdates';
import { startAutomaticSync } from '../services/sync/startAutomaticSync';

/** A sync and a file check each walk the whole inventory, which would hold up Home. */
const LAUNCH_SYNC_DELAY_MS = 1000;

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
    lifecycle.onResume(refreshServerData),
    lifecycle.onConnectivityChange(isConnected => isConnected && refreshServerData()),
    billing.onPurchaseUpdate(entitlement.refreshEntitlement),
    followPaintRenames(catalog, inventory),
  ];

  async function loadAndSyncInventory(): Promise<void> {
    await inventory.loadInventory();
    const hasSyncedBefore = inventory.getSyncedSnapshot().etag !== null;
    if (hasSyncedBefore) await delay(LAUNCH_SYNC_DELAY_MS);
    if (isStopped) return;
    subscriptions.push(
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

  void loadAndSyncInventory();
  void entitlement.loadEntitlement();
  refreshServerData();

  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

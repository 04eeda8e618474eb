import { createAttachmentStore, type AttachmentStore } from './attachmentStore';
import { createBackupStore, type BackupStore } from './backupStore';
import { createCatalogViewStore, type CatalogViewStore } from './catalogViewStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createInventoryStore, type InventoryStore } from './inventoryStore';
import { createPurchaseStore, type PurchaseStore } from './purchaseStore';
import { createSyncStore, type SyncStore } from './syncStore';
import type { Services } from '../services/createServices';

export interface AccountStores {
  entitlement: EntitlementStore;
  purchase: PurchaseStore;
  inventory: InventoryStore;
  sync: SyncStore;
  backups: BackupStore;
  attachments: AttachmentStore;
  catalogView: CatalogViewStore;
}

export function createAccountStores(services: Services, accountId: string): AccountStores {
  const accountServices = services.getAccountServices(accountId);
  return {
    entitlement: createEntitlementStore(accountServices.entitlement),
    purchase: createPurchaseStore(accountServices.purchase),
    inventory: createInventoryStore(accountServices.inventory),
    sync: createSyncStore(accountServices.sync),
    backups: createBackupStore(accountServices.backups),
    attachments: createAttachmentStore(accountServices.attachments),
    catalogView: createCatalogViewStore(services.adapters.keyValueStore, accountId),
  };
}

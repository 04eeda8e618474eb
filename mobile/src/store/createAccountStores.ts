import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createInventoryStore, type InventoryStore } from './inventoryStore';
import type { Services } from '../services/createServices';

export interface AccountStores {
  entitlement: EntitlementStore;
  inventory: InventoryStore;
}

export function createAccountStores(services: Services, accountId: string): AccountStores {
  const accountServices = services.getAccountServices(accountId);
  return {
    entitlement: createEntitlementStore(accountServices.entitlement),
    inventory: createInventoryStore(accountServices.inventory),
  };
}

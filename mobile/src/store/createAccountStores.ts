import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import type { Services } from '../services/createServices';

export interface AccountStores {
  entitlement: EntitlementStore;
}

export function createAccountStores(services: Services, accountId: string): AccountStores {
  const accountServices = services.getAccountServices(accountId);
  return {
    entitlement: createEntitlementStore(accountServices.entitlement),
  };
}

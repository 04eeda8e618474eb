import { createInventoryService, type InventoryService } from './inventory/inventoryService';
import { createRecoveryCopies } from './inventory/recoveryCopies';
import type { Adapters } from '../adapters/Adapters';
import { createEntitlementService, type EntitlementService } from './account/entitlementService';
import { createApiClient, type ApiConnection } from './api/apiClient';

/** The services that hold one account's data. */
export interface AccountServices {
  accountId: string;
  entitlement: EntitlementService;
  inventory: InventoryService;
}

interface Dependencies {
  accountId: string;
  adapters: Adapters;
  /** Yields a token only while accountId is signed in. */
  connection: ApiConnection;
}

export function createAccountServices(dependencies: Dependencies): AccountServices {
  const { accountId, adapters, connection } = dependencies;
  const apiClient = createApiClient(connection);
  const entitlement = createEntitlementService({ accountId, adapters, apiClient });
  const recoveryCopies = createRecoveryCopies(adapters, accountId);
  const inventory = createInventoryService({
    accountId,
    adapters,
    recoveryCopies,
    requireEditAccess: entitlement.requireEditAccess,
  });

  return {
    accountId,
    entitlement,
    inventory,
  };
}

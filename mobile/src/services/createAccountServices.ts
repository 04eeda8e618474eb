import type { Adapters } from '../adapters/Adapters';
import { createEntitlementService, type EntitlementService } from './account/entitlementService';
import { createApiClient, type ApiConnection } from './api/apiClient';

/** The services that hold one account's data. */
export interface AccountServices {
  accountId: string;
  entitlement: EntitlementService;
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

  return {
    accountId,
    entitlement,
  };
}

import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Services } from '../services/createServices';
import { createStores } from '../store/createStores';
import { startAccount } from '../store/startAccount';
import { AccountStoresContext, AdaptersContext, StoresContext } from '../store/storeContext';

interface StoreProviderProps {
  services: Services;
  children: ReactNode;
}

export function StoreProvider({ services, children }: StoreProviderProps): ReactNode {
  const [stores] = useState(() => createStores(services));
  const accountId = useStore(stores.session, state => state.account?.id);

  useEffect(() => void stores.session.getState().loadSession(), [stores]);

  useEffect(() => {
    if (accountId !== undefined) return startAccount(services, accountId);
  }, [services, accountId]);

  const accountStores = accountId === undefined ? null : stores.getAccountStores(accountId);
  return (
    <AdaptersContext value={services.adapters}>
      <StoresContext value={stores}>
        <AccountStoresContext value={accountStores}>{children}</AccountStoresContext>
      </StoresContext>
    </AdaptersContext>
  );
}

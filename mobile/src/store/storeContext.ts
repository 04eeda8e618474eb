import { createContext, use, type Context } from 'react';

import type { AccountStores } from './createAccountStores';
import type { Stores } from './createStores';
import type { Adapters } from '../adapters/Adapters';

export const AdaptersContext = createContext<Adapters | null>(null);
export const StoresContext = createContext<Stores | null>(null);
export const AccountStoresContext = createContext<AccountStores | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useAccountStores(): AccountStores {
  return useRequiredContext(AccountStoresContext, 'AccountStoresContext');
}

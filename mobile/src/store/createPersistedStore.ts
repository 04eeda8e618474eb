import type { ZodType } from 'zod';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Adapters } from '../adapters/Adapters';

export type StoreAdapters = Pick<Adapters, 'keyValueStore' | 'logger'>;
export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', State]]>;

interface PersistedStoreOptions<State> {
  adapters: StoreAdapters;
  key: string;
  schema: ZodType<State>;
  defaults: State;
}

const FORMAT_VERSION = 1;

/** A store of view settings: setState persists, and an unreadable entry yields defaults. */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const { adapters, key, schema, defaults } = options;

  function logReadError(error: unknown): void {
    if (error) adapters.logger.logError('readViewSettings', error);
  }

  return createStore<State>()(
    persist(() => defaults, {
      name: key,
      version: FORMAT_VERSION,
      storage: createJSONStorage<State>(() => adapters.keyValueStore),
      merge(storedState) {
        const { data, error } = schema.safeParse(Object.assign({}, defaults, storedState));
        logReadError(error);
        return data ?? defaults;
      },
      onRehydrateStorage: () => (_, error) => logReadError(error),
    }),
  );
}

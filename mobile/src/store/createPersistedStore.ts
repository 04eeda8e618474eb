import type { ZodType } from 'zod';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '../adapters/KeyValueStore';

export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', State]]>;

interface PersistedStoreOptions<State> {
  keyValueStore: KeyValueStore;
  key: string;
  schema: ZodType<State>;
  defaults: State;
}

const FORMAT_VERSION = 1;

/** A store of view settings: setState persists, and an unreadable entry yields defaults. */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const { keyValueStore, key, schema, defaults } = options;
  return createStore<State>()(
    persist(() => defaults, {
      name: key,
      version: FORMAT_VERSION,
      storage: createJSONStorage<State>(() => keyValueStore),
      merge: storedState => schema.catch(defaults).parse(Object.assign({}, defaults, storedState)),
    }),
  );
}

import { z } from 'zod';
import { useStore } from 'zustand';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { useStores } from './storeContext';
import type { KeyValueStore } from '../adapters/KeyValueStore';
import { LANGUAGES } from '../domain/language';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...LANGUAGES]),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type PreferencesStore = PersistedStore<Preferences>;

export function createPreferencesStore(keyValueStore: KeyValueStore): PreferencesStore {
  return createPersistedStore({
    keyValueStore,
    key: 'preferences',
    schema: preferencesSchema,
    defaults: { appearance: 'system', language: 'system' },
  });
}

export function usePreferencesStore<Value>(selector: (state: Preferences) => Value): Value {
  return useStore(useStores().preferences, selector);
}

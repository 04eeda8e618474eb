import { z } from 'zod';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import type { KeyValueStore } from '../adapters/KeyValueStore';
import { LANGUAGES } from '../domain/language';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...LANGUAGES]),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferencesStore(keyValueStore: KeyValueStore): PersistedStore<Preferences> {
  return createPersistedStore({
    keyValueStore,
    key: 'preferences',
    schema: preferencesSchema,
    defaults: { appearance: 'system', language: 'system' },
  });
}

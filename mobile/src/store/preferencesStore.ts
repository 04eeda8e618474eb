import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
  type StoreAdapters,
} from './createPersistedStore';
import { LANGUAGES } from '../domain/language';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...LANGUAGES]),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferencesStore(adapters: StoreAdapters): PersistedStore<Preferences> {
  return createPersistedStore({
    adapters,
    key: 'preferences',
    schema: preferencesSchema,
    defaults: { appearance: 'system', language: 'system' },
  });
}

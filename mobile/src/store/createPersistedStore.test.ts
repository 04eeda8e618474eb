import { setImmediate as flushPromises } from 'node:timers/promises';

import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { createFakeAdapters } from '../../test/createFakeAdapters';

it.each([
  ['{"truncated', 'SyntaxError'],
  ['{"state":{"isGrid":"yes"},"version":1}', 'ZodError'],
])('logs the stored entry %s as a %s', async (text, expectedName) => {
  const adapters = createFakeAdapters();
  adapters.keyValueStore.entries.set('view', text);
  const schema = z.object({ isGrid: z.boolean() });

  createPersistedStore({ adapters, key: 'view', schema, defaults: { isGrid: false } });
  await flushPromises();

  expect(adapters.logger.logError.mock.calls).toEqual([
    ['readViewSettings', expect.objectContaining({ name: expectedName })],
  ]);
});

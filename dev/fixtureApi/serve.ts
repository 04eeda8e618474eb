import { serve } from '@hono/node-server';

import { fixtureApi } from './app';
import { DEFAULT_DEV_CONTROLS } from '../controls/devControls';

serve({ fetch: fixtureApi.fetch, port: DEFAULT_DEV_CONTROLS.apiPort }, ({ port }) =>
  console.log(`Fixture API on http://localhost:${port}`),
);

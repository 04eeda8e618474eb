import { once } from 'node:events';

import { serve } from '@hono/node-server';

import { fixtureApi } from '../../dev/fixtureApi/app';
import { expect, test as base } from '../support/fixtures';

function setFaults(faults: object) {
  return fixtureApi.request('/dev/faults', { method: 'PUT', body: JSON.stringify(faults) });
}

const test = base.extend<{ apiPort: number }>({
  apiPort: async ({ page }, provide) => {
    const server = serve({ fetch: fixtureApi.fetch, hostname: '127.0.0.1', port: 0 });
    await once(server, 'listening');
    await provide(server.address().port);
    await page.close();
    server.close();
  },
});

test.afterEach(() => setFaults({}));

test('the app shows the demo collection on the fixture API', async ({ app, apiPort }) => {
  await app.launchSignedIn('demo', { apiPort });

  await app.getTab('Lists').click();

  await expect(app.getText('Figure colors')).toBeVisible();
});

test('the fixture API answers an upload with the configured uploadStatus', async () => {
  await setFaults({ uploadStatus: 409 });

  const response = await fixtureApi.request('/files/abc', { method: 'PUT', body: 'content' });

  expect(response.status).toBe(409);
});

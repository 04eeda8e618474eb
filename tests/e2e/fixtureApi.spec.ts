import { once } from 'node:events';

import { serve } from '@hono/node-server';

import { createToken } from '../../dev/fixtureApi/accounts';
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

test('the fixture API answers 410 to a session of a deleted account', async () => {
  const sendRequest = (method: string, path: string, token: string) =>
    fixtureApi.request(path, { method, headers: { Authorization: `Bearer ${token}` }, body: '{}' });
  const session = await sendRequest('POST', '/sessions', await createToken('deleted'));
  const { token } = await session.json();
  await sendRequest('DELETE', '/account', token);

  const response = await sendRequest('POST', '/snapshot/patches', token);

  expect(response.status).toBe(410);
});

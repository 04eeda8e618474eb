import MockAdapter from 'axios-mock-adapter';

import { createApiClient } from './apiClient';
import { getApiFailure } from './apiFailure';

function createMockedClient(token = 'token-1') {
  const reportUnauthorized = jest.fn();
  const client = createApiClient({
    baseUrl: 'https://tinlet.example',
    getToken: () => token,
    reportUnauthorized,
  });
  return { client, api: new MockAdapter(client), reportUnauthorized };
}

it('sends the token as a bearer credential', async () => {
  const { client, api } = createMockedClient();
  api.onGet('/brands').reply(200);

  await client.get('/brands');

  expect(api.history.get[0].headers.Authorization).toBe('Bearer token-1');
});

it('sends nothing without a token', async () => {
  const { client, api } = createMockedClient(null);

  await client.get('/brands').catch(getApiFailure);

  expect(api.history.get).toEqual([]);
});

it('reports the token that was answered with 401', async () => {
  const { client, api, reportUnauthorized } = createMockedClient();
  api.onGet('/brands').reply(401);

  await client.get('/brands').catch(getApiFailure);

  expect(reportUnauthorized).toHaveBeenCalledWith('token-1');
});

it('retries a read after a 503', async () => {
  const { client, api } = createMockedClient();
  api.onGet('/brands').replyOnce(503).onGet('/brands').replyOnce(200);

  expect((await client.get('/brands')).status).toBe(200);
});

it('does not retry a write', async () => {
  const { client, api } = createMockedClient();
  api.onPut('/snapshot').reply(503);

  await client.put('/snapshot').catch(getApiFailure);

  expect(api.history.put).toHaveLength(1);
});

it('classifies a timeout as offline', async () => {
  const { client, api } = createMockedClient();
  api.onGet('/brands').timeout();

  expect(await client.get('/brands').catch(getApiFailure)).toBe('offline');
});

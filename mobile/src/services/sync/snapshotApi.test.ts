import { createSnapshotApi } from './snapshotApi';
import { createMockedApiClient } from '../../../test/createMockedApiClient';

const UPLOAD = { content: '{}', referencedHashes: [] };

function createApi() {
  const { apiClient, api } = createMockedApiClient();
  return { server: api, snapshotApi: createSnapshotApi(apiClient) };
}

describe('createSnapshotApi', () => {
  it.each([
    [304, 'unchanged'],
    [404, 'missing'],
  ])('maps HTTP %i of a fetch to %s', async (httpStatus, expectedStatus) => {
    const { server, snapshotApi } = createApi();
    server.onGet('/snapshot').reply(httpStatus);

    expect(await snapshotApi.fetchSnapshot('"a"')).toEqual({ status: expectedStatus });
  });

  it('rejects a fetched page that has no ETag', async () => {
    const { server, snapshotApi } = createApi();
    server.onGet('/snapshot').reply(200, '<html>', {});

    await expect(snapshotApi.fetchSnapshot(null)).rejects.toThrow('no ETag');
  });

  it.each([
    [null, { 'If-None-Match': '*' }],
    ['"a"', { 'If-Match': '"a"' }],
  ])('makes a write conditional on the ETag %s', async (etag, expectedHeaders) => {
    const { server, snapshotApi } = createApi();
    server.onPut('/snapshot').reply(204, '', { etag: '"b"' });

    await snapshotApi.putSnapshot(etag, UPLOAD);

    expect(server.history.put[0].headers).toMatchObject(expectedHeaders);
  });

  it.each([412, 200])('does not count HTTP %i without an ETag as accepted', async httpStatus => {
    const { server, snapshotApi } = createApi();
    server.onPut('/snapshot').reply(httpStatus, '', {});

    expect(await snapshotApi.putSnapshot('"a"', UPLOAD)).toBeNull();
  });
});

import { gunzipSync } from 'node:zlib';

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
    server.onGet('/snapshot/patches').reply(httpStatus);

    expect(await snapshotApi.fetchSnapshot('"a"')).toEqual({ status: expectedStatus });
  });

  it('rejects a fetched page that has no ETag', async () => {
    const { server, snapshotApi } = createApi();
    server.onGet('/snapshot/patches').reply(200, '<html>', {});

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

  it('resolves with null after HTTP 412', async () => {
    const { server, snapshotApi } = createApi();
    server.onPut('/snapshot').reply(412);

    expect(await snapshotApi.putSnapshot('"a"', UPLOAD)).toBeNull();
  });

  it("rejects a write that a captive portal's page answers", async () => {
    const { server, snapshotApi } = createApi();
    server.onPost('/snapshot/patches').reply(200, '<html>', {});

    await expect(snapshotApi.postPatch('"a"', UPLOAD)).rejects.toThrow('no ETag');
  });

  it('compresses a full snapshot with gzip', async () => {
    const { server, snapshotApi } = createApi();
    const upload = { ...UPLOAD, content: 'Dunkelgelb 暗黄色 🎨'.repeat(5000) };
    server.onPut('/snapshot').reply(204, '', { etag: '"b"' });

    await snapshotApi.putSnapshot(null, upload);

    expect(JSON.parse(gunzipSync(server.history.put[0].data))).toEqual(upload);
  });

  it.each([
    ['W/"full"', { status: 'changed', content: '{}', patches: ['patch'], etag: '"head"' }],
    ['"newer"', { status: 'conflict' }],
  ])('maps a full snapshot with the ETag %s to %j', async (etag, expectedResponse) => {
    const { server, snapshotApi } = createApi();
    const changes = { fullSnapshotEtag: '"full"', patches: ['patch'] };
    server.onGet('/snapshot/patches').reply(200, changes, { etag: '"head"' });
    server.onGet('/snapshot').reply(200, { content: '{}' }, { etag });

    expect(await snapshotApi.fetchSnapshot(null)).toEqual(expectedResponse);
  });
});

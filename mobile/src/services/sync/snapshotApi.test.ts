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
    [304, '', 'unchanged'],
    [404, { error: { code: 'snapshot_not_found' } }, 'missing'],
  ])('maps HTTP %i with %j to %s', async (httpStatus, body, expectedStatus) => {
    const { server, snapshotApi } = createApi();
    server.onGet('/snapshot/patches').reply(httpStatus, body, {});

    expect(await snapshotApi.fetchSnapshot('"a"')).toEqual({ status: expectedStatus });
  });

  it("rejects a proxy's HTTP 404", async () => {
    const { server, snapshotApi } = createApi();
    server.onGet('/snapshot/patches').reply(404, '<html>', {});

    await expect(snapshotApi.fetchSnapshot(null)).rejects.toThrow('404');
  });

  it("reads the server's time from the Date header", async () => {
    const { server, snapshotApi } = createApi();
    server.onGet('/snapshot/patches').reply(304, '', { date: 'Fri, 01 Jan 2027 00:00:00 GMT' });

    expect((await snapshotApi.fetchSnapshot('"a"')).serverTimeMs).toBe(Date.UTC(2027, 0, 1));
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

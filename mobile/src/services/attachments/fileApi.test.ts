import { createFileApi } from './fileApi';
import { createFakeAdapters } from '../../../test/createFakeAdapters';
import { mockApi } from '../../../test/mockApi';
import { createApiClient } from '../api/apiClient';
import { SignedOutError } from '../api/apiFailure';

function createApi() {
  const api = mockApi();
  const adapters = createFakeAdapters();
  const connection = {
    baseUrl: 'https://api.example',
    getToken: () => 'token',
    reportUnauthorized: jest.fn(),
  };
  const fileApi = createFileApi({ adapters, apiClient: createApiClient(connection), connection });
  return { api, connection, fileApi, fileTransfer: adapters.fileTransfer };
}

describe('uploadFile', () => {
  it.each([
    [200, 'stored'],
    [409, 'stored'],
    [403, 'subscriptionExpired'],
    [413, 'quotaExceeded'],
    [422, 'server'],
    [507, 'server'],
  ])('maps HTTP %i to %s', async (status, expectedResult) => {
    const { fileApi, fileTransfer } = createApi();
    fileTransfer.uploadFile.mockResolvedValue(status);

    expect(await fileApi.uploadFile('hash', 'file:///plan')).toBe(expectedResult);
  });

  it('ends the session after HTTP 401', async () => {
    const { connection, fileApi, fileTransfer } = createApi();
    fileTransfer.uploadFile.mockResolvedValue(401);

    await expect(fileApi.uploadFile('hash', 'file:///plan')).rejects.toThrow(SignedOutError);

    expect(connection.reportUnauthorized).toHaveBeenCalledWith('token');
  });
});

it('returns the previous listing after HTTP 304', async () => {
  const { api, fileApi } = createApi();
  api
    .onGet('/files')
    .reply(({ headers }) =>
      headers['If-None-Match'] === '"1"' ? [304] : [200, ['hash'], { etag: '"1"' }],
    );
  const firstListing = await fileApi.listStoredHashes();

  expect(await fileApi.listStoredHashes()).toBe(firstListing);
});

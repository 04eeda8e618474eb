import { createFileApi } from './fileApi';

function createApi() {
  const connection = {
    baseUrl: 'https://api.example',
    getToken: () => 'token',
    reportUnauthorized: jest.fn(),
  };
  const fileTransfer = { uploadFile: jest.fn() };
  return { connection, fileTransfer, fileApi: createFileApi({ connection, fileTransfer }) };
}

describe('uploadFile', () => {
  it.each([
    [200, 'stored'],
    [409, 'stored'],
    [401, 'unauthorized'],
    [403, 'subscriptionExpired'],
    [413, 'quotaExceeded'],
    [422, 'server'],
    [507, 'server'],
  ])('maps HTTP %i to %s', async (status, expectedResult) => {
    const { fileApi, fileTransfer } = createApi();
    fileTransfer.uploadFile.mockResolvedValue(status);

    expect(await fileApi.uploadFile('hash', 'file:///plan')).toBe(expectedResult);
  });

  it('maps a timeout to offline', async () => {
    const { fileApi, fileTransfer } = createApi();
    fileTransfer.uploadFile.mockRejectedValue(new Error('request timed out'));

    expect(await fileApi.uploadFile('hash', 'file:///plan')).toBe('offline');
  });

  it('ends the session after HTTP 401', async () => {
    const { connection, fileApi, fileTransfer } = createApi();
    fileTransfer.uploadFile.mockResolvedValue(401);

    await fileApi.uploadFile('hash', 'file:///plan');

    expect(connection.reportUnauthorized).toHaveBeenCalledWith('token');
  });
});

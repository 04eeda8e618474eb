import { createFileTransfer } from './fileTransfer';

const mockFetch = jest.fn();
const mockDelete = jest.fn();
jest.mock('react-native-blob-util', () => ({
  config: () => ({ fetch: mockFetch }),
  wrap: path => `wrapped:${path}`,
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ uri: 'file:///cache/download', exists: true, delete: mockDelete })),
  Paths: {},
}));

const REQUEST = {
  url: 'https://api.example/files/abc',
  headers: { Authorization: 'Bearer token' },
};

function mockStatus(status: number) {
  mockFetch.mockResolvedValue({ info: () => ({ status }) });
}

afterEach(() => jest.clearAllMocks());

describe('uploadFile', () => {
  it('streams the decoded path without the file scheme', async () => {
    mockStatus(200);

    await createFileTransfer().uploadFile(REQUEST, 'file:///Application%20Support/abc');

    expect(mockFetch).toHaveBeenCalledWith(
      'PUT',
      REQUEST.url,
      expect.objectContaining({ Authorization: 'Bearer token', 'Transfer-Encoding': 'chunked' }),
      'wrapped:/Application Support/abc',
    );
  });

  it('resolves with a non-2xx status', async () => {
    mockStatus(503);

    expect(await createFileTransfer().uploadFile(REQUEST, 'file:///abc')).toBe(503);
  });
});

describe('downloadFile', () => {
  it('resolves with the temporary file', async () => {
    mockStatus(200);

    expect(await createFileTransfer().downloadFile(REQUEST)).toBe('file:///cache/download');
  });

  it('deletes the body of a non-2xx response', async () => {
    mockStatus(404);

    await expect(createFileTransfer().downloadFile(REQUEST)).rejects.toThrow('HTTP 404');
    expect(mockDelete).toHaveBeenCalledTimes(1);
  });
});

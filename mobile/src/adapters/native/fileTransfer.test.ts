import { getNetworkStateAsync } from 'expo-network';
import { AppState, Platform } from 'react-native';

import { ConnectionError } from '../FileTransfer';
import { nativeFileTransfer } from './fileTransfer';

const mockFetch = jest.fn();
const mockFile = {
  uri: 'file:///cache/download',
  exists: true,
  delete: jest.fn(),
  upload: jest.fn(),
};
jest.mock('react-native-blob-util', () => ({
  config: () => ({ fetch: mockFetch }),
  fetch: (...parameters) => mockFetch(...parameters),
  wrap: path => `wrapped:${path}`,
}));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile), Paths: {} }));

const REQUEST = {
  url: 'https://api.example/files/abc',
  headers: { Authorization: 'Bearer token' },
};

/** Mocks a blob-util task that answers with status, or stalls if status is undefined. */
function mockTask(status?: number) {
  let cancel;
  const response = new Promise((resolve, reject) => {
    cancel = jest.fn(() => reject(new Error('canceled')));
    if (status) resolve({ info: () => ({ status }) });
  });
  const task = Object.assign(response, {
    cancel,
    progress: jest.fn().mockReturnThis(),
    uploadProgress: jest.fn().mockReturnThis(),
  });
  mockFetch.mockReturnValue(task);
  return task;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

describe('uploadFile on iOS', () => {
  const { uploadFile } = nativeFileTransfer;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('sends a PUT request in a background session', async () => {
    mockFile.upload.mockResolvedValue({ status: 200 });

    await uploadFile(REQUEST, 'file:///abc');

    expect(mockFile.upload.mock.calls).toMatchObject([
      [REQUEST.url, { httpMethod: 'PUT', sessionType: 'background', headers: REQUEST.headers }],
    ]);
  });

  it('resolves with a non-2xx status', async () => {
    mockFile.upload.mockResolvedValue({ status: 503 });

    expect(await uploadFile(REQUEST, 'file:///abc')).toBe(503);
  });

  it.each([
    [false, ConnectionError],
    [true, 'file is unreadable'],
  ])('with isInternetReachable %s, rejects with %p', async (isInternetReachable, expectedError) => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable });
    mockFile.upload.mockRejectedValue(new Error('file is unreadable'));

    await expect(uploadFile(REQUEST, 'file:///abc')).rejects.toThrow(expectedError);
  });

  it('aborts an upload that waits for connectivity for 60 seconds', async () => {
    mockFile.upload.mockReturnValue(new Promise(() => {}));
    void uploadFile(REQUEST, 'file:///abc');

    await jest.advanceTimersByTimeAsync(60_000);

    expect(mockFile.upload.mock.lastCall[1].signal.aborted).toBe(true);
  });
});

describe('uploadFile on Android', () => {
  const { uploadFile } = nativeFileTransfer;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('streams the decoded path without the file scheme', async () => {
    void mockTask(200);

    await uploadFile(REQUEST, 'file:///Application%20Support/abc');

    expect(mockFetch.mock.calls).toMatchObject([
      ['PUT', REQUEST.url, REQUEST.headers, 'wrapped:/Application Support/abc'],
    ]);
  });

  it('resolves with a non-2xx status', async () => {
    void mockTask(503);

    expect(await uploadFile(REQUEST, 'file:///abc')).toBe(503);
  });

  it('does not count time in the background as idle', async () => {
    AppState.currentState = 'background';
    const { cancel } = mockTask();
    void uploadFile(REQUEST, 'file:///abc');

    await jest.advanceTimersByTimeAsync(60_000);

    expect(cancel).not.toHaveBeenCalled();
  });

  it('does not cancel a slow upload that reports progress', async () => {
    const { cancel, uploadProgress } = mockTask();
    void uploadFile(REQUEST, 'file:///abc');

    setInterval(uploadProgress.mock.calls[0][0], 50_000);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(cancel).not.toHaveBeenCalled();
  });
});

describe('downloadFile', () => {
  const { downloadFile } = nativeFileTransfer;

  it('resolves with the temporary file', async () => {
    void mockTask(200);

    expect(await downloadFile(REQUEST)).toBe('file:///cache/download');
  });

  it('deletes the body of a non-2xx response', async () => {
    void mockTask(404);

    await expect(downloadFile(REQUEST)).rejects.toThrow('HTTP 404');
    expect(mockFile.delete).toHaveBeenCalledTimes(1);
  });

  it('rejects when the transfer stalls for 60 seconds', async () => {
    void mockTask();

    const download = downloadFile(REQUEST);
    jest.advanceTimersByTime(60_000);

    await expect(download).rejects.toThrow(ConnectionError);
  });
});

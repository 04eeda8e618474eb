import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { nativeDocumentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { allFiles: '*/*' },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 84 })) }));

beforeEach(() => {
  jest
    .mocked(pick)
    .mockResolvedValue([{ uri: 'content://documents/7', name: 'wheel.stl', size: null }]);
});

describe('pickDocument', () => {
  it('returns the local copy with its measured size', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'success', localUri: 'file:///cache/document' }]);

    expect(await nativeDocumentPicker.pickDocument()).toEqual({
      uri: 'file:///cache/document',
      fileName: 'wheel.stl',
      byteCount: 84,
    });
  });

  it('returns null when pick rejects with OPERATION_CANCELED', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await nativeDocumentPicker.pickDocument()).toBeNull();
  });

  it('rejects when keepLocalCopy resolves with an error status', async () => {
    jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(nativeDocumentPicker.pickDocument()).rejects.toThrow('ENOSPC');
  });
});

import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../DocumentPicker';

const DEFAULT_FILE_NAME = 'document';

async function openPicker(): Promise<DocumentPickerResponse | null> {
  try {
    // Neither platform has a reliable type filter for STL, OBJ and 3MF.
    const [response] = await pick({ type: [types.allFiles] });
    return response;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const response = await openPicker();
    if (!response) return null;
    const [copy] = await keepLocalCopy({
      files: [{ uri: response.uri, fileName: DEFAULT_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    return {
      uri: copy.localUri,
      fileName: response.name ?? DEFAULT_FILE_NAME,
      byteCount: new File(copy.localUri).size,
    };
  },
  readBytes: document => new File(document.uri).bytes(),
};

import { File, Paths } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sanitizeFileName } from '../../domain/attachments/fileNames';
import type { SharedTextFile, Sharing } from '../Sharing';

const UTI_BY_MIME_TYPE: Record<SharedTextFile['mimeType'], string> = {
  'text/plain': 'public.plain-text',
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

function getSharedFile(fileName: string): File {
  return new File(Paths.cache, 'shared', sanitizeFileName(fileName));
}

export const nativeSharing: Sharing = {
  async shareTextFile({ fileName, mimeType, text }) {
    const file = getSharedFile(fileName);
    file.create({ intermediates: true, overwrite: true });
    await writeAsStringAsync(file.uri, text);
    await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
  },
  async shareImage({ fileName, uri }) {
    const file = getSharedFile(fileName);
    file.parentDirectory.create({ idempotent: true });
    new File(uri).moveSync(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async shareMessage(message) {
    await Share.share({ message });
  },
};

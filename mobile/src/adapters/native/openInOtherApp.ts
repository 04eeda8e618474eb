import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { convertUriToPath } from './localFiles';

const DEFAULT_MIME_TYPE = 'application/octet-stream';

/** Android finds no type for a name with a space or an accent, so only the extension is used. */
function getMimeType(file: File): string {
  return new File(Paths.cache, `file${file.extension}`).type || DEFAULT_MIME_TYPE;
}

function isViewerMissing(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOAPP';
}

/** Android's share sheet sends ACTION_SEND, which viewers do not handle. */
async function sendViewIntent(file: File): Promise<void> {
  try {
    await BlobUtil.android.actionViewIntent(convertUriToPath(file.uri), getMimeType(file));
  } catch (error) {
    if (!isViewerMissing(error)) throw error;
    await shareAsync(file.uri);
  }
}

export async function openInOtherApp(uri: string, fileName: string): Promise<void> {
  // A stored file is named by its hash, and other apps need the original name and extension.
  const directory = new Directory(Paths.cache, 'opened');
  directory.create({ idempotent: true });
  const namedCopy = new File(directory, fileName);
  await new File(uri).copy(namedCopy, { overwrite: true });
  await (Platform.OS === 'android' ? sendViewIntent(namedCopy) : shareAsync(namedCopy.uri));
}

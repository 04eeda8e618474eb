import { randomUUID } from 'expo-crypto';
import { type Directory, File, Paths } from 'expo-file-system';

/** react-native-blob-util and react-native-cloud-storage fail on a `file://` URI. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** The file does not exist yet, which an iCloud download requires. */
export function createTemporaryUri(): string {
  return new File(Paths.cache, randomUUID()).uri;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

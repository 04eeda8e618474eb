/** The revision of a file that exists in the drive, but whose content is not on this device. */
export const PLACEHOLDER_REVISION = 'placeholder';

/** The user's iCloud Drive or Google Drive. A drivePath is a slash followed by a file name. */
export interface CloudDrive {
  /** False if the drive is disabled or signed out. Being offline does not make it unavailable. */
  isAvailable(): Promise<boolean>;
  /** Creates or overwrites the file. */
  save(drivePath: string, sourceUri: string): Promise<void>;
  /** Resolves also if the file does not exist. */
  remove(drivePath: string): Promise<void>;
  /** Resolves with the URI of a temporary copy; rejects if the file is not obtainable. */
  download(drivePath: string): Promise<string>;
  /** An opaque value that changes with the file's content; null if the file is not visible. */
  getRevision(drivePath: string): Promise<string | null>;
  /** When the content was saved, which is the same on every device. Call it after download. */
  getModifiedAtMs(drivePath: string): Promise<number>;
}

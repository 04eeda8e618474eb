/** The app's private files. Paths are relative, with `/` as the separator. */
export interface FileStore {
  /** Resolves with null when there is no file at path. */
  readText(path: string): Promise<string | null>;
  /** Creates missing directories. After an interruption, path holds the old text or the new. */
  writeText(path: string, text: string): Promise<void>;
  /** Does nothing when there is no file at path. */
  removeFile(path: string): Promise<void>;
  /** Removes the directory with its content, if it exists. */
  removeDirectory(path: string): Promise<void>;
  /** Renames the directory, if it exists, within its parent. No directory may be at newPath. */
  renameDirectory(path: string, newPath: string): Promise<void>;
  /** The names of the files directly in the directory; empty when it does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
}

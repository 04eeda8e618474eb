export interface SharedTextFile {
  /** May come from user input; the adapter replaces characters that a file name cannot hold. */
  fileName: string;
  mimeType: 'text/plain' | 'text/csv' | 'application/json';
  text: string;
}

/** The system share sheet. Cancellation resolves like success. */
export interface Sharing {
  shareTextFile(file: SharedTextFile): Promise<void>;
  shareMessage(message: string): Promise<void>;
}

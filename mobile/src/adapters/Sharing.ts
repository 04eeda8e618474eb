export interface SharedTextFile {
  /** May come from user input; the adapter replaces characters that a file name cannot hold. */
  fileName: string;
  mimeType: 'text/plain' | 'text/csv' | 'application/json';
  text: string;
}

export interface SharedImage extends Pick<SharedTextFile, 'fileName'> {
  /** A temporary PNG file, which the adapter may move. */
  uri: string;
}

/** The system share sheet. Cancellation resolves like success. */
export interface Sharing {
  shareTextFile(file: SharedTextFile): Promise<void>;
  shareImage(image: SharedImage): Promise<void>;
  shareMessage(message: string): Promise<void>;
}

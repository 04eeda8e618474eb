interface PickedDocument {
  /** A temporary local copy. */
  uri: string;
  fileName: string;
  byteCount: number;
}

export interface DocumentPicker {
  /** Offers files of every type; resolves with null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  readBytes(document: PickedDocument): Promise<Uint8Array>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
}

/** Streams files over HTTP. Both methods reject on a network error or timeout. */
export interface FileTransfer {
  /** Sends the file as the body of a PUT request; resolves with the HTTP status. */
  uploadFile(request: TransferRequest, sourceUri: string): Promise<number>;
  /** Resolves with the URI of a temporary file; rejects unless the HTTP status is 200. */
  downloadFile(request: TransferRequest): Promise<string>;
}

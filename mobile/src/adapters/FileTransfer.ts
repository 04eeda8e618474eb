export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
}

/** The transfer timed out, or the device has no connection. */
export class ConnectionError extends Error {}

/** Streams files over HTTP. Only a ConnectionError means that the device is offline. */
export interface FileTransfer {
  /** Sends the file as the body of a PUT request; resolves with the HTTP status. */
  uploadFile(request: TransferRequest, sourceUri: string): Promise<number>;
  /** Resolves with the URI of a temporary file; rejects unless the HTTP status is 200. */
  downloadFile(request: TransferRequest): Promise<string>;
}

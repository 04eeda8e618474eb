import type { FileTransfer } from '@tinlet/mobile/src/adapters/FileTransfer';

import { readBlob } from './objectUrls';

export const browserFileTransfer: FileTransfer = {
  async uploadFile({ url, headers }, sourceUri) {
    const response = await fetch(url, {
      method: 'PUT',
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      body: await readBlob(sourceUri),
    });
    return response.status;
  },
  async downloadFile({ url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned HTTP ${response.status}`);
    return URL.createObjectURL(await response.blob());
  },
};

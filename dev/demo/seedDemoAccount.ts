import { applyEdits } from '@tinlet/mobile/src/domain/inventory/applyEdit';
import { EMPTY_SNAPSHOT } from '@tinlet/mobile/src/domain/inventory/snapshot';
import type { ApiClient } from '@tinlet/mobile/src/services/api/apiClient';
import { HttpStatusCode } from 'axios';

import { loadDemoFiles } from './demoFiles';
import { MODEL_EDITS } from './modelEdits';
import { PAINT_EDITS } from './paintEdits';
import { STOCK_EDITS } from './stockEdits';

// The edits name sample paints. The real catalog serves those ids as renames, which the app follows.
const DEMO_EDITS = [...PAINT_EDITS, ...STOCK_EDITS, ...MODEL_EDITS];

/** Stores the demo collection on the server, unless the account already has a snapshot. */
export async function seedDemoAccount(apiClient: ApiClient): Promise<void> {
  const files = await loadDemoFiles();
  const attachments = files.map(file => file.attachment);
  const inventory = applyEdits(
    EMPTY_SNAPSHOT.inventory,
    [...DEMO_EDITS, { type: 'saveAttachments', attachments }],
    new Date().toISOString(),
  );
  const { status } = await apiClient.put('/snapshot', {
    body: {
      content: JSON.stringify({ ...EMPTY_SNAPSHOT, inventory }),
      referencedHashes: attachments.map(attachment => attachment.contentHash),
    },
    headers: { 'If-None-Match': '*' },
    validateStatus: status =>
      status === HttpStatusCode.NoContent || status === HttpStatusCode.PreconditionFailed,
  });
  if (status !== HttpStatusCode.NoContent) return;
  for (const { attachment, content } of files) {
    await apiClient.put('/files/{contentHash}', {
      pathParameters: { contentHash: attachment.contentHash },
      body: content,
      headers: { 'Content-Type': 'application/octet-stream' },
    });
  }
}

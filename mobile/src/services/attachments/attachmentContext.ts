import type { FileApi } from './fileApi';
import type { LocalCopies } from './localCopies';
import type { UploadRecords } from './uploadRecords';
import type { Adapters } from '../../adapters/Adapters';
import type { InventoryService } from '../inventory/inventoryService';
import type { RecoveryCopies } from '../inventory/recoveryCopies';

/** What the parts of the attachment service share. */
export interface AttachmentContext {
  accountId: string;
  adapters: Adapters;
  /**
   * Runs uploads, drive checks and removals one at a time, so that none reverts another's result.
   * Rejects with SignedOutError after a sign-out, because the drive may then be another user's.
   */
  enqueueTransfer: <Result>(task: () => Promise<Result>) => Promise<Result>;
  fileApi: FileApi;
  inventory: InventoryService;
  localCopies: LocalCopies;
  recoveryCopies: RecoveryCopies;
  uploadRecords: UploadRecords;
}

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
  fileApi: FileApi;
  inventory: InventoryService;
  localCopies: LocalCopies;
  recoveryCopies: RecoveryCopies;
  uploadRecords: UploadRecords;
}

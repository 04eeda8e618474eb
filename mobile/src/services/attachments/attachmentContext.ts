import type { DeviceFiles } from './deviceFiles';
import type { FileApi } from './fileApi';
import type { Adapters } from '../../adapters/Adapters';
import type { ApiConnection } from '../api/apiClient';
import type { InventoryService } from '../inventory/inventoryService';
import type { RecoveryCopies } from '../inventory/recoveryCopies';

/** What the parts of the attachment service share. */
export interface AttachmentContext {
  adapters: Adapters;
  connection: ApiConnection;
  deviceFiles: DeviceFiles;
  fileApi: FileApi;
  inventory: InventoryService;
  recoveryCopies: RecoveryCopies;
}

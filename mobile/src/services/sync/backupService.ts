import type { SnapshotApi } from './snapshotApi';
import type { Logger } from '../../adapters/Logger';
import type { Inventory } from '../../domain/inventory/inventory';
import { parseSnapshot } from '../../domain/inventory/snapshotText';
import type { ParseResult } from '../../domain/inventory/storedFormat';
import type { RecoveryCopies } from '../inventory/recoveryCopies';

/** The earlier inventories that a restoreInventory edit can bring back. */
export interface BackupService
  extends Omit<RecoveryCopies, 'saveCopy'>, Pick<SnapshotApi, 'listVersions'> {
  readVersion(versionId: string): Promise<ParseResult<Inventory>>;
}

export function createBackupService(
  recoveryCopies: RecoveryCopies,
  snapshotApi: SnapshotApi,
  logger: Logger,
): BackupService {
  return {
    ...recoveryCopies,
    listVersions: snapshotApi.listVersions,
    async readVersion(versionId) {
      const result = await parseSnapshot(await snapshotApi.fetchVersion(versionId));
      if (result.status === 'unreadable') logger.logError('parseVersion', result.cause);
      return result.status === 'valid'
        ? { ...result, value: result.value.snapshot.inventory }
        : result;
    },
  };
}

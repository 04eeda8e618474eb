import { orderBy } from 'es-toolkit';

import type { Adapters } from '../../adapters/Adapters';
import { type Inventory, inventorySchema } from '../../domain/inventory/inventory';
import { type ParseResult, parseStoredText } from '../../domain/inventory/storedFormat';
import { getAccountPath } from '../accountStorage';

export type RecoveryReason = 'beforeRestore' | 'serverRollback';

export interface RecoveryCopy {
  id: string;
  reason: RecoveryReason;
  createdAtMs: number;
}

/** Copies of the inventory, kept on the device when it is about to be replaced. */
export interface RecoveryCopies {
  saveCopy(inventory: Inventory, reason: RecoveryReason): Promise<void>;
  /** Newest first. */
  listCopies(): Promise<RecoveryCopy[]>;
  readCopy(copyId: string): Promise<ParseResult<Inventory>>;
  removeCopy(copyId: string): Promise<void>;
}

const COPY_ID_PATTERN = /^(\d+)_(beforeRestore|serverRollback)_[\w-]+\.json$/;

function parseCopyId(id: string): RecoveryCopy[] {
  const match = COPY_ID_PATTERN.exec(id);
  return match ? [{ id, createdAtMs: Number(match[1]), reason: match[2] as RecoveryReason }] : [];
}

export function createRecoveryCopies(
  { device, fileStore }: Pick<Adapters, 'device' | 'fileStore'>,
  accountId: string,
): RecoveryCopies {
  const directoryPath = `${getAccountPath(accountId)}/recovery`;
  return {
    saveCopy(inventory, reason) {
      const copyId = `${device.getTimeMs()}_${reason}_${device.createUuid()}.json`;
      return fileStore.writeText(`${directoryPath}/${copyId}`, JSON.stringify(inventory));
    },
    async listCopies() {
      const copies = (await fileStore.listFileNames(directoryPath)).flatMap(parseCopyId);
      return orderBy(copies, ['createdAtMs'], ['desc']);
    },
    async readCopy(copyId) {
      const text = await fileStore.readText(`${directoryPath}/${copyId}`);
      return parseStoredText(text ?? '', inventorySchema);
    },
    removeCopy: copyId => fileStore.remove(`${directoryPath}/${copyId}`),
  };
}

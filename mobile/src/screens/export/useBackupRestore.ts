import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentPicker } from '../../adapters/DocumentPicker';
import { showToast } from '../../components/primitives';
import { inventorySchema, type Inventory } from '../../domain/inventory/inventory';
import { MAX_SNAPSHOT_BYTES } from '../../domain/inventory/snapshot';
import {
  parseVersionedJson,
  type ParseFailure,
  type ParseResult,
} from '../../domain/inventory/storedFormat';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useAccountServices, useAdapters } from '../../store/services';

interface BackupRestore {
  /** The picked file, until it is restored or dismissed. */
  backup: ParseResult<Inventory> | null;
  pickBackup: () => Promise<void>;
  restoreBackup: (inventory: Inventory) => Promise<void>;
  dismissBackup: () => void;
}

async function readBackup(picker: DocumentPicker): Promise<ParseResult<Inventory> | null> {
  const document = await picker.pickDocument();
  if (!document) return null;
  if (document.byteCount > MAX_SNAPSHOT_BYTES) {
    throw new Error(`byteCount ${document.byteCount} exceeds ${MAX_SNAPSHOT_BYTES}`);
  }
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await picker.readBytes(document));
  return parseVersionedJson(inventorySchema, text);
}

export function useBackupRestore(): BackupRestore {
  const { t } = useTranslation();
  const { documentPicker, logger } = useAdapters();
  const { requireEditAccess } = useAccountServices().entitlement;
  const dispatchEdit = useDispatchEdit();
  const [backup, setBackup] = useState<BackupRestore['backup']>(null);

  async function pickBackup(): Promise<void> {
    if (!requireEditAccess()) return;
    const result = await readBackup(documentPicker).catch((cause): ParseFailure => ({
      status: 'unreadable',
      cause,
    }));
    if (result?.status === 'unreadable') logger.logError('readBackupFile', result.cause);
    setBackup(result);
  }

  async function restoreBackup(inventory: Inventory): Promise<void> {
    setBackup(null);
    const isStored = await dispatchEdit({ type: 'restoreInventory', inventory });
    if (isStored) showToast(t('backups.restored'));
  }

  return { backup, pickBackup, restoreBackup, dismissBackup: () => setBackup(null) };
}

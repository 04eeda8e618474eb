import type { InventoryAdapters } from './inventoryStorage';
import { type QueuedEdit, queuedEditSchema } from '../../domain/inventory/queuedEdit';
import { type FormatProblem, parseVersionedJson } from '../../domain/inventory/storedFormat';
import { readEntries } from '../accountStorage';

/** The edits that are stored on the device until a synced snapshot includes them. */
interface EditQueue {
  /** Resolves with the problem of each entry that was skipped. */
  loadEdits(): Promise<FormatProblem[]>;
  getEdits(): QueuedEdit[];
  appendEdit(queuedEdit: QueuedEdit): Promise<void>;
  removeEdits(predicate: (queuedEdit: QueuedEdit) => boolean): Promise<void>;
}

/** A longer edit is stored in a file, because AsyncStorage limits the size of an entry. */
const MAX_INLINE_LENGTH = 50_000;
const FILE_MARKER = 'file';
const INDEX_DIGIT_COUNT = 10;

export function createEditQueue(
  { fileStore, keyValueStore, logger }: InventoryAdapters,
  queuePath: string,
  quarantineText: (text: string) => Promise<void>,
): EditQueue {
  const editByKey = new Map<string, QueuedEdit>();
  // The index orders edits across launches without relying on the device's clock.
  let lastIndex = 0;

  async function removeEntries(keys: string[]): Promise<void> {
    await keyValueStore.multiRemove(keys);
    for (const fileName of await fileStore.listFileNames(queuePath)) {
      const path = `${queuePath}/${fileName}`;
      if (keys.includes(path)) await fileStore.removeFile(path);
    }
  }

  return {
    async loadEdits() {
      const problems: FormatProblem[] = [];
      for (const [key, value] of await readEntries(keyValueStore, queuePath)) {
        lastIndex = Number(key.slice(-INDEX_DIGIT_COUNT));
        const text = (value === FILE_MARKER ? await fileStore.readText(key) : value) ?? '';
        const result = parseVersionedJson(queuedEditSchema, text);
        if (result.status === 'valid') editByKey.set(key, result.value);
        else problems.push(result.status);
        if (result.status === 'unreadable') {
          logger.logError('parseQueuedEdit', result.cause);
          await quarantineText(text);
          await removeEntries([key]);
        }
      }
      return problems;
    },
    getEdits: () => Array.from(editByKey.values()),
    async appendEdit(queuedEdit) {
      lastIndex += 1;
      const key = `${queuePath}/${String(lastIndex).padStart(INDEX_DIGIT_COUNT, '0')}`;
      const text = JSON.stringify(queuedEdit);
      const isInline = text.length <= MAX_INLINE_LENGTH;
      if (!isInline) await fileStore.writeText(key, text);
      await keyValueStore.setItem(key, isInline ? text : FILE_MARKER);
      editByKey.set(key, queuedEdit);
    },
    async removeEdits(predicate) {
      const keys = Array.from(editByKey).flatMap(([key, edit]) => (predicate(edit) ? key : []));
      if (keys.length === 0) return;
      await removeEntries(keys);
      keys.forEach(key => editByKey.delete(key));
    },
  };
}

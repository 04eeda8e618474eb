import { z } from 'zod';

import type { InventoryAdapters } from './inventoryStorage';
import { EMPTY_SNAPSHOT } from '../../domain/inventory/snapshot';
import {
  type ParsedSnapshot,
  parseSnapshot,
  parseVerifiedSnapshot,
} from '../../domain/inventory/snapshotText';
import type { FormatProblem } from '../../domain/inventory/storedFormat';
import { parseStoredJson } from '../../domain/parseStoredJson';

export interface SyncedSnapshot extends ParsedSnapshot {
  /** null if snapshot is not known to equal a state of the server. */
  etag: string | null;
  /** The patches since the last full snapshot. */
  patches: string[];
}

export interface SnapshotUpdate extends SyncedSnapshot {
  /** The text of the full snapshot, unless the cache already has it. */
  content?: string;
}

interface CachedSnapshot {
  synced: SyncedSnapshot;
  problem: FormatProblem | null;
}

/** The device's copy of the last state that the server accepted or sent. */
interface SnapshotCache {
  readSnapshot(): Promise<CachedSnapshot>;
  writeSnapshot(update: SnapshotUpdate): Promise<void>;
}

/** Writing the manifest commits a change, so a patch does not rewrite the full snapshot. */
const manifestSchema = z.object({
  /** null for a file of release 1.0.0 whose ETag was not stored. */
  contentHash: z.string().nullable(),
  contentFileName: z.string(),
  etag: z.string().nullable(),
  patches: z.array(z.string()),
  patchesHash: z.string(),
});
type Manifest = z.infer<typeof manifestSchema>;

export const UNSYNCED_SNAPSHOT: SyncedSnapshot = {
  snapshot: EMPTY_SNAPSHOT,
  isMigrated: false,
  etag: null,
  patches: [],
};

const CONTENT_FILE_PATTERN = /^snapshot(-.+)?\.json$/;

export function createSnapshotCache(
  { device, fileStore, keyValueStore, logger }: InventoryAdapters,
  accountPath: string,
  quarantineText: (text: string) => Promise<void>,
): SnapshotCache {
  const manifestPath = `${accountPath}/snapshotManifest.json`;
  let contentFile: Pick<Manifest, 'contentFileName' | 'contentHash'> | null = null;

  function logDamage(error: unknown): void {
    logger.logError('readSnapshotCache', error);
  }

  function hashPatches(patches: string[]): Promise<string> {
    return device.hashText(patches.join('\n'));
  }

  /** Release 1.0.0 stored no manifest. Its ETag contains the hash of the snapshot. */
  async function buildInitialManifest(): Promise<Manifest> {
    const etag = await keyValueStore.getItem(`${accountPath}/snapshotEtag`);
    return {
      contentFileName: 'snapshot.json',
      contentHash: etag?.match(/[\da-f]{64}/)?.[0] ?? null,
      etag,
      patches: [],
      patchesHash: await hashPatches([]),
    };
  }

  async function removeContentFilesExcept(keptFileName?: string): Promise<void> {
    for (const fileName of await fileStore.listFileNames(accountPath)) {
      if (CONTENT_FILE_PATTERN.test(fileName) && fileName !== keptFileName) {
        await fileStore.removeFile(`${accountPath}/${fileName}`);
      }
    }
  }

  async function discardCache(...texts: (string | null)[]): Promise<CachedSnapshot> {
    for (const text of texts) if (text !== null) await quarantineText(text);
    await removeContentFilesExcept();
    await fileStore.removeFile(manifestPath);
    return { synced: UNSYNCED_SNAPSHOT, problem: 'unreadable' };
  }

  async function readSnapshot(): Promise<CachedSnapshot> {
    const manifestText = await fileStore.readText(manifestPath);
    const manifest =
      manifestText === null
        ? await buildInitialManifest()
        : parseStoredJson(manifestSchema, manifestText, logDamage);
    if (manifest === null) return discardCache(manifestText);
    const { contentFileName, contentHash, etag, patches, patchesHash } = manifest;
    const content = await fileStore.readText(`${accountPath}/${contentFileName}`);
    if (content === null) {
      if (manifestText === null) return { synced: UNSYNCED_SNAPSHOT, problem: null };
      logDamage(new Error('the file of contentFileName is missing'));
      return discardCache(manifestText);
    }

    // The hashes are computed off the JavaScript thread while the text is parsed.
    const [actualContentHash, actualPatchesHash, result] = await Promise.all([
      device.hashText(content),
      hashPatches(patches),
      parseVerifiedSnapshot({ content, patches }),
    ]);
    const isVerified = actualContentHash === contentHash && actualPatchesHash === patchesHash;
    const isDamaged = !isVerified && contentHash !== null;
    if (isDamaged) logDamage(new Error('contentHash or patchesHash mismatch'));
    if (result.status === 'newerFormat' && !isDamaged) {
      return { synced: UNSYNCED_SNAPSHOT, problem: 'newerFormat' };
    }
    const validResult = isVerified ? result : await parseSnapshot({ content, patches });
    if (validResult.status === 'unreadable') logDamage(validResult.cause);
    if (validResult.status !== 'valid') return discardCache(manifestText, content);

    contentFile = { contentFileName, contentHash };
    // An unverified snapshot is shown while offline. Without an ETag, the next sync replaces it.
    return {
      synced: { ...validResult.value, etag: isVerified ? etag : null, patches },
      problem: isDamaged ? 'unreadable' : null,
    };
  }

  async function writeContentFile(content: string): Promise<typeof contentFile> {
    const contentFileName = `snapshot-${device.createUuid()}.json`;
    await fileStore.writeText(`${accountPath}/${contentFileName}`, content);
    return { contentFileName, contentHash: await device.hashText(content) };
  }

  async function writeSnapshot({ content, etag, patches }: SnapshotUpdate): Promise<void> {
    const file = content === undefined ? contentFile : await writeContentFile(content);
    if (file === null) throw new Error('cannot cache patches without a full snapshot');
    const manifest: Manifest = { ...file, etag, patches, patchesHash: await hashPatches(patches) };
    await fileStore.writeText(manifestPath, JSON.stringify(manifest));
    contentFile = file;
    if (content === undefined) return;
    // The write is committed, so a failed cleanup must not report it as failed.
    await removeContentFilesExcept(file.contentFileName).catch(error =>
      logger.logError('removeOldSnapshots', error),
    );
  }

  return { readSnapshot, writeSnapshot };
}

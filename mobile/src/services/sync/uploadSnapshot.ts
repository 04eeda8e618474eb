import { difference, sumBy, uniq } from 'es-toolkit';

import type { PatchUpload, SnapshotApi } from './snapshotApi';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import type { Inventory } from '../../domain/inventory/inventory';
import type { Snapshot } from '../../domain/inventory/snapshot';
import { applySnapshotPatches, createSnapshotPatch } from '../../domain/inventory/snapshotText';
import { validateInventory } from '../../domain/inventory/validateInventory';
import { runInTimeSlices } from '../../domain/scheduling/runInTimeSlices';
import type { SnapshotUpdate } from '../inventory/snapshotCache';

export interface SnapshotWrite {
  /** The server's state. */
  base: SnapshotUpdate;
  snapshot: Snapshot;
  /** Asks the server to keep base as a version. */
  version: Pick<PatchUpload, 'versionKind' | 'editId'>;
}

const MAX_PATCH_COUNT = 200;
/** The server refuses a longer patch. */
const MAX_PATCH_LENGTH = 100_000;
/** Bounds the text that the cache rewrites at each sync and applies at each launch. */
const MAX_TOTAL_PATCH_LENGTH = 500_000;

function getReferencedHashes(inventory: Inventory): string[] {
  return uniq(getReferencedAttachments(inventory).map(attachment => attachment.contentHash));
}

function diffReferencedHashes(
  before: Inventory,
  after: Inventory,
): Pick<PatchUpload, 'addedHashes' | 'removedHashes'> {
  if (before.attachments === after.attachments && before.models === after.models) {
    return { addedHashes: [], removedHashes: [] };
  }
  const [oldHashes, newHashes] = [getReferencedHashes(before), getReferencedHashes(after)];
  return {
    addedHashes: difference(newHashes, oldHashes),
    removedHashes: difference(oldHashes, newHashes),
  };
}

function isWithinPatchLimits(patches: string[]): boolean {
  return (
    patches.length <= MAX_PATCH_COUNT &&
    patches.every(patch => patch.length <= MAX_PATCH_LENGTH) &&
    sumBy(patches, patch => patch.length) <= MAX_TOTAL_PATCH_LENGTH
  );
}

async function uploadFullSnapshot(
  snapshotApi: SnapshotApi,
  { base, snapshot, version }: SnapshotWrite,
): Promise<SnapshotUpdate | null> {
  await runInTimeSlices(validateInventory(snapshot.inventory));
  const content = JSON.stringify(snapshot);
  const referencedHashes = getReferencedHashes(snapshot.inventory);
  const etag = await snapshotApi.putSnapshot(base.etag, { content, referencedHashes, ...version });
  return etag === null ? null : { snapshot, isMigrated: false, etag, content, patches: [] };
}

/**
 * Sends snapshot as a patch where one fits, and else in full. Resolves with the server's new state,
 * or with null if another device wrote first.
 */
export async function uploadSnapshot(
  snapshotApi: SnapshotApi,
  write: SnapshotWrite,
): Promise<SnapshotUpdate | null> {
  const { base, version } = write;
  // A full snapshot after a migration makes an older app see the newer format and stop writing.
  if (base.etag === null || base.isMigrated || version.versionKind === 'beforeRestore') {
    return uploadFullSnapshot(snapshotApi, write);
  }
  const patch = createSnapshotPatch(base.snapshot, write.snapshot);
  const patches = [...base.patches, patch];
  if (!isWithinPatchLimits(patches)) return uploadFullSnapshot(snapshotApi, write);

  // The device validates and keeps exactly the result that other devices will compute.
  const snapshot = await applySnapshotPatches(base.snapshot, [patch]);
  const etag = await snapshotApi.postPatch(base.etag, {
    content: patch,
    ...diffReferencedHashes(base.snapshot.inventory, snapshot.inventory),
    ...version,
  });
  return etag === null ? null : { ...base, snapshot, etag, patches };
}

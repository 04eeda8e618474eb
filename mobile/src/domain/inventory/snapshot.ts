import { EMPTY_INVENTORY, type Inventory, INVENTORY_FORMAT_VERSION } from './inventory';
import { applyQueuedEdits, type QueuedEdit } from './queuedEdit';

/** The server refuses a snapshot whose uncompressed text is larger. */
export const MAX_SNAPSHOT_BYTES = 100_000_000;

export interface Snapshot {
  formatVersion: typeof INVENTORY_FORMAT_VERSION;
  /** For each streamId, the highest sequence that inventory includes. */
  lastSequenceByStream: Record<string, number>;
  inventory: Inventory;
}

export const EMPTY_SNAPSHOT: Snapshot = {
  formatVersion: INVENTORY_FORMAT_VERSION,
  lastSequenceByStream: {},
  inventory: EMPTY_INVENTORY,
};

function getLastSequence(snapshot: Snapshot, streamId: string): number {
  return snapshot.lastSequenceByStream[streamId] ?? 0;
}

export function includesEdit(snapshot: Snapshot, queuedEdit: QueuedEdit): boolean {
  return queuedEdit.sequence <= getLastSequence(snapshot, queuedEdit.streamId);
}

/** False if snapshot lacks an edit of other, as after the server was restored from a backup. */
export function includesSnapshot(snapshot: Snapshot, other: Snapshot): boolean {
  return Object.entries(other.lastSequenceByStream).every(
    ([streamId, sequence]) => sequence <= getLastSequence(snapshot, streamId),
  );
}

export function appendEdits(snapshot: Snapshot, pendingEdits: readonly QueuedEdit[]): Snapshot {
  const lastSequenceByStream = { ...snapshot.lastSequenceByStream };
  for (const { streamId, sequence } of pendingEdits) lastSequenceByStream[streamId] = sequence;
  return {
    ...snapshot,
    lastSequenceByStream,
    inventory: applyQueuedEdits(snapshot.inventory, pendingEdits),
  };
}

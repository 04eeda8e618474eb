import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import { EMPTY_INVENTORY, type Inventory, INVENTORY_FORMAT_VERSION } from './inventory';
import { applyQueuedEdits, type QueuedEdit } from './queuedEdit';
import { type ParseResult, parseVersionedJson } from './storedFormat';
import { validateInventory } from './validateInventory';
import { runInTimeSlices } from '../scheduling/runInTimeSlices';

/** The server refuses a larger snapshot. */
export const MAX_SNAPSHOT_BYTES = 20_000_000;

function hasInventoryKeys(value: unknown): boolean {
  return isPlainObject(value) && Object.keys(EMPTY_INVENTORY).every(key => key in value);
}

const snapshotSchema = z.object({
  formatVersion: z.literal(INVENTORY_FORMAT_VERSION),
  /** For each streamId, the highest sequence that inventory includes. */
  lastSequenceByStream: z.record(z.string(), z.number()),
  inventory: z.custom<Inventory>(hasInventoryKeys),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const EMPTY_SNAPSHOT: Snapshot = {
  formatVersion: INVENTORY_FORMAT_VERSION,
  lastSequenceByStream: {},
  inventory: EMPTY_INVENTORY,
};

/** For text that this device wrote. Skipping the validation of each record makes it 5 times faster. */
export function parseCachedSnapshot(text: string): ParseResult<Snapshot> {
  return parseVersionedJson(snapshotSchema, text);
}

export async function parseSnapshot(text: string): Promise<ParseResult<Snapshot>> {
  const result = parseCachedSnapshot(text);
  if (result.status !== 'valid') return result;
  const isValid = await runInTimeSlices(validateInventory(result.value.inventory));
  return isValid ? result : { status: 'unreadable' };
}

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

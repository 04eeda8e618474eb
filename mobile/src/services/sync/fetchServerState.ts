import type { SnapshotApi, SnapshotChanges } from './snapshotApi';
import { applySnapshotPatches, parseSnapshot } from '../../domain/inventory/snapshotText';
import type { FormatProblem } from '../../domain/inventory/storedFormat';
import type { SnapshotUpdate, SyncedSnapshot } from '../inventory/snapshotCache';

type ServerState =
  | { status: 'changed'; update: SnapshotUpdate }
  | { status: FormatProblem; etag: string }
  | { status: 'unchanged' | 'missing' | 'conflict' };

async function applyChanges(
  local: SyncedSnapshot,
  { content, patches, etag }: SnapshotChanges,
): Promise<ServerState> {
  if (content !== undefined) {
    const result = await parseSnapshot({ content, patches });
    if (result.status !== 'valid') return { status: result.status, etag };
    return { status: 'changed', update: { ...result.value, content, patches, etag } };
  }
  const snapshot = local.isMigrated ? null : await applySnapshotPatches(local.snapshot, patches);
  if (snapshot === null) return { status: 'unreadable', etag };
  const update = { ...local, snapshot, patches: [...local.patches, ...patches], etag };
  return { status: 'changed', update };
}

/** Fetches the changes since local, or everything if they cannot be applied to it. */
export async function fetchServerState(
  snapshotApi: SnapshotApi,
  local: SyncedSnapshot,
): Promise<ServerState> {
  const response = await snapshotApi.fetchSnapshot(local.etag);
  if (response.status !== 'changed') return response;
  const state = await applyChanges(local, response);
  const isPatchUnusable =
    state.status === 'unreadable' && response.content === undefined && local.etag !== null;
  return isPatchUnusable ? fetchServerState(snapshotApi, { ...local, etag: null }) : state;
}

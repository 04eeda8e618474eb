import type { ServerTime, SnapshotApi, SnapshotChanges } from './snapshotApi';
import type { Logger } from '../../adapters/Logger';
import { applySnapshotPatches, parseSnapshot } from '../../domain/inventory/snapshotText';
import type { ParseFailure } from '../../domain/inventory/storedFormat';
import type { SnapshotUpdate, SyncedSnapshot } from '../inventory/snapshotCache';

type ServerState =
  | { status: 'changed'; update: SnapshotUpdate }
  | (ParseFailure & { etag: string })
  | { status: 'unchanged' | 'missing' | 'conflict' };

async function applyChanges(
  local: SyncedSnapshot,
  { content, patches, etag }: SnapshotChanges,
): Promise<ServerState> {
  if (content !== undefined) {
    const result = await parseSnapshot({ content, patches });
    if (result.status !== 'valid') return { ...result, etag };
    return { status: 'changed', update: { ...result.value, content, patches, etag } };
  }
  try {
    if (local.isMigrated) throw new Error('patches do not fit a migrated snapshot');
    const snapshot = await applySnapshotPatches(local.snapshot, patches);
    const update = { ...local, snapshot, patches: [...local.patches, ...patches], etag };
    return { status: 'changed', update };
  } catch (cause) {
    return { status: 'unreadable', cause, etag };
  }
}

/** Fetches the changes since local, or everything if they cannot be applied to it. */
export async function fetchServerState(
  snapshotApi: SnapshotApi,
  local: SyncedSnapshot,
  logger: Pick<Logger, 'logError'>,
): Promise<ServerState & ServerTime> {
  const response = await snapshotApi.fetchSnapshot(local.etag);
  if (response.status !== 'changed') return response;
  const state = { ...(await applyChanges(local, response)), serverTimeMs: response.serverTimeMs };
  if (state.status !== 'unreadable') return state;
  logger.logError('parseServerSnapshot', state.cause);
  const hasOnlyPatches = response.content === undefined && local.etag !== null;
  return hasOnlyPatches ? fetchServerState(snapshotApi, { ...local, etag: null }, logger) : state;
}

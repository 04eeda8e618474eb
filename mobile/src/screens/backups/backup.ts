import type { RecoveryCopy } from '../../services/inventory/recoveryCopies';
import type { SnapshotVersion } from '../../services/sync/snapshotApi';

/** A recovery copy or a server version, as the screen lists it. */
export interface Backup {
  id: string;
  location: 'device' | 'server';
  kind: RecoveryCopy['reason'] | SnapshotVersion['kind'];
  savedAt: string | number;
}

function convertRecoveryCopy({ id, reason, createdAtMs }: RecoveryCopy): Backup {
  return { id, location: 'device', kind: reason, savedAt: createdAtMs };
}

export function convertSnapshotVersion({ id, kind, savedAt }: SnapshotVersion): Backup {
  return { id, location: 'server', kind, savedAt };
}

/** Omits the copy of a restore for which the server lists a version. */
export function getDeviceBackups(
  copies: RecoveryCopy[],
  versions: SnapshotVersion[] = [],
): Backup[] {
  return copies
    .filter(copy => !versions.some(version => version.editId === copy.editId))
    .map(convertRecoveryCopy);
}

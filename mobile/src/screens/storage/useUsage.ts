import { useEffect, useState } from 'react';

import type { Usage } from '../../services/attachments/fileApi';
import { useAttachmentStore } from '../../store/attachmentStore';
import { useSyncStore } from '../../store/syncStore';

/** Fetches the usage again after each upload and sync, and shows the last value meanwhile. */
export function useUsage(): Usage | 'loading' | 'unavailable' {
  const fetchUsage = useAttachmentStore(state => state.fetchUsage);
  const storedFileCount = useAttachmentStore(
    state => Object.values(state.uploads).filter(upload => upload.isOnServer).length,
  );
  const lastSyncedAtMs = useSyncStore(state => state.lastSyncedAtMs);
  const [usage, setUsage] = useState<Usage | 'loading' | 'unavailable'>('loading');

  useEffect(() => {
    let isCurrent = true;
    void fetchUsage()
      .catch(() => 'unavailable' as const)
      .then(result => isCurrent && setUsage(result));
    return () => {
      isCurrent = false;
    };
  }, [fetchUsage, storedFileCount, lastSyncedAtMs]);

  return usage;
}

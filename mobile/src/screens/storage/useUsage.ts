import { useEffect, useState } from 'react';

import type { Usage } from '../../services/attachments/fileApi';
import { useAccountServices, useAttachmentStore, useSyncStore } from '../../store/services';

/** Fetches the usage again after each upload and sync, and shows the last value meanwhile. */
export function useUsage(): Usage | 'loading' | 'unavailable' {
  const { fetchUsage } = useAccountServices().attachments;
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

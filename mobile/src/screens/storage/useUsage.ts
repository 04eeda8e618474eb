import { useEffect, useState } from 'react';

import { logRequestError } from '../../services/api/apiFailure';
import type { Usage } from '../../services/attachments/fileApi';
import {
  useAccountServices,
  useAdapters,
  useAttachmentStore,
  useSyncStore,
} from '../../store/services';

/** Fetches the usage again after each upload and sync, and shows the last value meanwhile. */
export function useUsage(): Usage | 'loading' | 'unavailable' {
  const { logger } = useAdapters();
  const { fetchUsage } = useAccountServices().attachments;
  const storedFileCount = useAttachmentStore(
    state => Object.values(state.records).filter(record => record.isOnServer).length,
  );
  const lastSyncedAtMs = useSyncStore(state => state.lastSyncedAtMs);
  const [usage, setUsage] = useState<Usage | 'loading' | 'unavailable'>('loading');

  useEffect(() => {
    let isCurrent = true;
    void fetchUsage()
      .catch(error => {
        logRequestError(logger, 'fetchUsage', error);
        return 'unavailable' as const;
      })
      .then(result => isCurrent && setUsage(result));
    return () => {
      isCurrent = false;
    };
  }, [fetchUsage, logger, storedFileCount, lastSyncedAtMs]);

  return usage;
}

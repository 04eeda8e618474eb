import { useCallback, useEffect } from 'react';

import type { FileReference } from '../../domain/attachments/fileRecord';
import { useAsyncValue } from '../../hooks/tasks/useAsyncValue';
import { useAccountServices, useAdapters } from '../../store/services';

interface AttachmentUri {
  uri: string | null;
  /** True if no store could supply the file. */
  isUnavailable: boolean;
  reload: () => void;
}

/** Another device's attachment syncs before its file is copied, so a failed download is repeated. */
const RETRY_DELAY_MS = 15_000;

/** Downloads the file if this device has no copy. */
export function useAttachmentUri({ drivePath, contentHash }: FileReference): AttachmentUri {
  const { lifecycle } = useAdapters();
  const { obtainFile } = useAccountServices().attachments;
  const loadUri = useCallback(
    () => obtainFile({ drivePath, contentHash }),
    [obtainFile, drivePath, contentHash],
  );
  const { status, value: uri = null, reload } = useAsyncValue(loadUri);
  const isUnavailable = status !== 'loading' && uri === null;

  useEffect(() => {
    if (!isUnavailable) return;
    const retryTimer = setTimeout(reload, RETRY_DELAY_MS);
    const unsubscribe = lifecycle.onConnectivityChange(isConnected => isConnected && reload());
    return () => {
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }, [isUnavailable, lifecycle, reload]);

  return { uri, isUnavailable, reload };
}

import { useCallback, useEffect, useState } from 'react';

import { type FileReference, getFileKey } from '../../domain/attachments/fileRecord';
import { useAsyncValue } from '../../hooks/tasks/useAsyncValue';
import { useAccountServices, useAdapters, useAttachmentStore } from '../../store/services';

interface AttachmentUri {
  uri: string | null;
  /** True if no store could supply the file. */
  isUnavailable: boolean;
  reload: () => void;
}

/** Another device's attachment syncs before its file is copied, so a failed download is repeated. */
const RETRY_DELAYS_MS = [15_000, 30_000, 60_000, 300_000];
const LATER_RETRY_DELAY_MS = 60_000;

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
  const isOnServer = useAttachmentStore(
    state => state.records[getFileKey({ drivePath, contentHash })]?.isOnServer,
  );
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isUnavailable) return;
    return lifecycle.onConnectivityChange(isConnected => isConnected && reload());
  }, [isUnavailable, lifecycle, reload]);

  // The server's file listing, at each resume, reports a file that arrives after the last retry.
  const isRetryDue = isUnavailable && (isOnServer !== false || retryCount < RETRY_DELAYS_MS.length);
  useEffect(() => {
    if (!isRetryDue) return;
    const delayMs = RETRY_DELAYS_MS[retryCount] ?? LATER_RETRY_DELAY_MS;
    const retryTimer = setTimeout(() => {
      setRetryCount(retryCount + 1);
      reload();
    }, delayMs);
    return () => clearTimeout(retryTimer);
  }, [isRetryDue, reload, retryCount]);

  return { uri, isUnavailable, reload };
}

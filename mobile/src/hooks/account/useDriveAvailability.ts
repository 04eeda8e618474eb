import { noop } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '../../store/storeContext';

interface DriveAvailability {
  isAvailable: boolean;
  checkAvailability: () => Promise<void>;
}

/** Checks on mount and on resume. Only a completed check can report the drive as unavailable. */
export function useDriveAvailability(): DriveAvailability {
  const { cloudDrive, lifecycle } = useAdapters();
  const [isAvailable, setIsAvailable] = useState(true);
  const checkAvailability = useCallback(
    () => cloudDrive.isAvailable().then(setIsAvailable, noop),
    [cloudDrive],
  );

  useEffect(() => {
    void checkAvailability();
    return lifecycle.onResume(checkAvailability);
  }, [checkAvailability, lifecycle]);

  return { isAvailable, checkAvailability };
}

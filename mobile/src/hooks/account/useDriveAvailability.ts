import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '../../store/services';

interface DriveAvailability {
  isAvailable: boolean;
  checkAvailability: () => Promise<void>;
}

/** Checks on mount and on resume. Only a completed check can report the drive as unavailable. */
export function useDriveAvailability(): DriveAvailability {
  const { cloudDrive, lifecycle, logger } = useAdapters();
  const [isAvailable, setIsAvailable] = useState(true);
  const checkAvailability = useCallback(
    () =>
      cloudDrive
        .isAvailable()
        .then(setIsAvailable, error => logger.logError('checkDriveAvailability', error)),
    [cloudDrive, logger],
  );

  useEffect(() => {
    void checkAvailability();
    return lifecycle.onResume(checkAvailability);
  }, [checkAvailability, lifecycle]);

  return { isAvailable, checkAvailability };
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { DriveBlockedScreen } from './DriveBlockedScreen';
import { useDriveAvailability } from '../../hooks/account/useDriveAvailability';
import { useAdapters } from '../../store/services';

/** Covers children while the cloud drive is unavailable. They stay mounted, so no draft is lost. */
export function DriveGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { platform } = useAdapters().device;
  const { isAvailable, checkAvailability } = useDriveAvailability();
  return (
    <>
      {children}
      {!isAvailable && (
        <Modal
          aria-label={t(`onboarding.drive.${platform}.title`)}
          statusBarTranslucent
          navigationBarTranslucent
        >
          <DriveBlockedScreen onRetry={checkAvailability} />
        </Modal>
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { DriveBlockedScreen } from './DriveBlockedScreen';
import { useDriveAvailability } from '../../hooks/useDriveAvailability';

/** Covers children while the cloud drive is unavailable. They stay mounted, so no draft is lost. */
export function DriveGate({ children }: { children: ReactNode }): ReactNode {
  const { isAvailable, checkAvailability } = useDriveAvailability();
  return (
    <>
      {children}
      {!isAvailable && (
        <Modal statusBarTranslucent navigationBarTranslucent>
          <DriveBlockedScreen onRetry={checkAvailability} />
        </Modal>
      )}
    </>
  );
}

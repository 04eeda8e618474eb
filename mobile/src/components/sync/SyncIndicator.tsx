import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SYNC_STATUS_ICONS, useSyncStatus } from './useSyncStatus';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../primitives';

/** A header action that is visible only while the inventory is not synced. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  if (status === 'synced') return null;
  return (
    <IconButton
      icon={SYNC_STATUS_ICONS[status]}
      variant="muted"
      label={t(`sync.status.${status}`)}
      onPress={() => navigation.navigate('Storage')}
    />
  );
}

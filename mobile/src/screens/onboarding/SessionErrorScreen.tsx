import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, MessageScreen } from '../../components/primitives';
import { useServices } from '../../store/services';

export function SessionErrorScreen(): ReactNode {
  const { t } = useTranslation();
  const { loadSession } = useServices().signIn;
  return (
    <MessageScreen>
      <ErrorState
        icon={LockKeyhole}
        title={t('onboarding.sessionError.title')}
        message={t('onboarding.sessionError.message')}
        onRetry={loadSession}
      />
    </MessageScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageList } from './StorageList';
import { Header, Screen } from '../../components/primitives';

export function StorageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('storage.title')} />
      <StorageList />
    </Screen>
  );
}

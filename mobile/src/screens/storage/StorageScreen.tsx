import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageList } from './StorageList';
import { DeferredContent, Header, Screen } from '../../components/primitives';

export function StorageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('storage.title')} />
      <DeferredContent>
        <StorageList />
      </DeferredContent>
    </Screen>
  );
}

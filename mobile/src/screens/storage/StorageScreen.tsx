import type { ReactNode } from 'react';

import { StorageList } from './StorageList';
import { DeferredContent, Header, Screen } from '../../components/primitives';
import { useTranslation } from '../../i18n/TranslationProvider';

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

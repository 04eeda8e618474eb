import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../routes/appRoutes';
import { EmptyState, Header, Screen, ScrollContent } from '../primitives';

/** Replaces a screen whose brand, type or paint a catalog refresh has removed. */
export function NotInCatalog(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Header />
      <ScrollContent>
        <EmptyState
          title={t('catalog.notFound.title')}
          message={t('catalog.notFound.message')}
          action={{
            label: t('catalog.searchCatalog'),
            onPress: () => navigation.replace('Search', { isStashFirst: false }),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

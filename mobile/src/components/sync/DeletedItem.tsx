import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../routes/appRoutes';
import { EmptyState, Header, Screen, ScrollContent } from '../primitives';

/** Replaces a screen whose model or list is not even in Recently deleted, as after a restore. */
export function DeletedItem({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Header />
      <ScrollContent>
        <EmptyState
          title={title}
          message={t('recentlyDeleted.gone')}
          icon={Trash}
          secondaryAction={{
            label: t('sync.openBackups'),
            onPress: () => navigation.navigate('Backups'),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

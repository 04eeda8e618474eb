import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../routes/appRoutes';
import { EmptyState, Header, Screen, ScrollContent } from '../primitives';

interface DeletedItemProps {
  title: string;
  message: string;
}

/** Replaces a screen whose model or list another device has deleted. */
export function DeletedItem(props: DeletedItemProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Header />
      <ScrollContent>
        <EmptyState
          {...props}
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

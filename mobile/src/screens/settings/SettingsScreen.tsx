import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Cloud from 'lucide-react-native/icons/cloud';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplaySettings } from './DisplaySettings';
import { SubscriptionCard } from './SubscriptionCard';
import {
  ListRow,
  Screen,
  ScrollContent,
  SettingsGroup,
  TabHeader,
} from '../../components/primitives';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import type { ScreenProps } from '../../routes/appRoutes';

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const guardEdit = useEditGuard();
  return (
    <Screen>
      <TabHeader title={t('settings.title')} />
      <ScrollContent>
        <SubscriptionCard />
        <SettingsGroup title={t('settings.groups.collection')}>
          <ListRow icon={Cloud} label={t('storage.title')} onPress={() => navigate('Storage')} />
          <ListRow
            icon={DatabaseBackup}
            label={t('backups.title')}
            onPress={() => navigate('Backups')}
          />
          <ListRow
            icon={Trash}
            label={t('recentlyDeleted.title')}
            onPress={() => navigate('RecentlyDeleted')}
          />
          <ListRow
            icon={Download}
            label={t('importing.title')}
            onPress={guardEdit(() => navigate('Import', {}))}
          />
          <ListRow icon={Upload} label={t('exporting.title')} onPress={() => navigate('Export')} />
        </SettingsGroup>
        <DisplaySettings />
        <SettingsGroup title={t('settings.groups.general')}>
          <ListRow
            icon={CircleUserRound}
            label={t('settings.account.title')}
            onPress={() => navigate('Account')}
          />
          <ListRow
            icon={Info}
            label={t('settings.about.title')}
            onPress={() => navigate('About')}
          />
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}

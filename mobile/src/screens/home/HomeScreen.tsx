import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddMenu } from './AddMenu';
import { Favorites } from './Favorites';
import { HomeTools } from './HomeTools';
import { OnTheBench } from './OnTheBench';
import { SummaryCard } from './SummaryCard';
import { ReadOnlyNotice } from '../../components/account/ReadOnlyNotice';
import { ScanButton } from '../../components/catalog/ScanButton';
import {
  RefreshControl,
  Screen,
  ScrollContent,
  SearchButton,
  TabHeader,
} from '../../components/primitives';
import { ConflictNotices } from '../../components/sync/ConflictNotices';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { SyncNotice } from '../../components/sync/SyncNotice';
import type { ScreenProps } from '../../routes/appRoutes';
import { useAccountServices } from '../../store/services';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const { syncInventory } = useAccountServices().sync;
  return (
    <Screen>
      <TabHeader
        title={t('common.appName')}
        actions={
          <>
            <SyncIndicator />
            <AddMenu />
          </>
        }
      >
        <SearchButton
          placeholder={t('catalog.search.stashPlaceholder')}
          onPress={() => navigation.navigate('Search', { isStashFirst: true })}
          trailing={<ScanButton />}
        />
      </TabHeader>
      <ScrollContent refreshControl={<RefreshControl onRefresh={syncInventory} />}>
        <SyncNotice />
        <ConflictNotices />
        <ReadOnlyNotice />
        <SummaryCard />
        <HomeTools />
        <OnTheBench />
        <Favorites />
      </ScrollContent>
    </Screen>
  );
}

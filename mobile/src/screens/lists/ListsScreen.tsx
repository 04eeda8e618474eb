import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { BuiltInListCards } from './BuiltInListCards';
import { CustomListRow } from './CustomListRow';
import { NewListDialog } from '../../components/paint/NewListDialog';
import {
  Card,
  CardSegment,
  IconButton,
  RefreshControl,
  Screen,
  SectionHeader,
  TabHeader,
  useContentStyle,
} from '../../components/primitives';
import { CollectionEmptyState } from '../../components/sync/CollectionEmptyState';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { getLists } from '../../domain/inventory/selectors';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import { useAccountServices, useInventoryStore } from '../../store/services';
import { spacing } from '../../theme/tokens.generated';

export function ListsScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncInventory } = useAccountServices().sync;
  const contentStyle = useContentStyle();
  const lists = useInventoryStore(state => getLists(state.inventory));
  const guardEdit = useEditGuard();
  const [isNaming, setIsNaming] = useState(false);
  const startNewList = guardEdit(() => setIsNaming(true));

  return (
    <Screen>
      <TabHeader
        title={t('lists.title')}
        actions={
          <>
            <SyncIndicator />
            <IconButton icon={Plus} label={t('lists.newList')} onPress={startNewList} />
          </>
        }
      />
      <FlatList
        data={lists}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === lists.length - 1}>
            <CustomListRow list={item} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <>
            <BuiltInListCards />
            <SectionHeader title={t('lists.yourLists')} style={styles.sectionHeader} />
          </>
        }
        ListEmptyComponent={
          <Card>
            <CollectionEmptyState
              title={t('lists.empty.lists.title')}
              message={t('lists.empty.lists.message')}
              action={{ label: t('lists.empty.lists.create'), onPress: startNewList }}
            />
          </Card>
        }
        refreshControl={<RefreshControl onRefresh={syncInventory} />}
        contentContainerStyle={contentStyle}
      />
      <NewListDialog isVisible={isNaming} onClose={() => setIsNaming(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ sectionHeader: { marginTop: spacing.xl, marginBottom: 10 } });

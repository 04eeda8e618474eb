import { isEqual } from 'es-toolkit';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CompactSearchHeader } from './CompactSearchHeader';
import { ModelList } from './ModelList';
import { SavedSearchSheet } from './SavedSearchSheet';
import { SearchSidePanel, SIDE_PANEL_WIDTH } from './SearchSidePanel';
import { IconButton, Screen, TabHeader, useIsWideLayout } from '../../../components/primitives';
import { SyncIndicator } from '../../../components/sync/SyncIndicator';
import type { SavedSearch } from '../../../domain/inventory/savedSearch';
import { EMPTY_MODEL_FILTER } from '../../../domain/models/modelSearch';
import { useEditGuard } from '../../../hooks/account/useEditGuard';
import type { ScreenProps } from '../../../routes/appRoutes';

const MIN_CARD_WIDTH = 320;

export function ModelsScreen({ navigation }: ScreenProps<'Models'>): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const guardEdit = useEditGuard();
  const [filter, setFilter] = useState(EMPTY_MODEL_FILTER);
  const [editedSearch, setEditedSearch] = useState<SavedSearch | null>(null);

  const addModel = guardEdit(() => navigation.navigate('ModelEditor', {}));
  const actions = (
    <>
      <IconButton
        icon={ChartColumn}
        label={t('yearSummary.title')}
        onPress={() => navigation.navigate('YearSummary')}
      />
      <IconButton icon={Plus} label={t('models.editor.newTitle')} onPress={addModel} />
    </>
  );
  const searchProps = { filter, onChange: setFilter, onEditSearch: guardEdit(setEditedSearch) };

  return (
    <Screen>
      {isWide ? (
        <TabHeader
          isWide
          title={t('models.title')}
          actions={
            <>
              <SyncIndicator />
              {actions}
            </>
          }
        />
      ) : (
        <CompactSearchHeader {...searchProps} actions={actions} />
      )}
      <View style={styles.columns}>
        {isWide && <SearchSidePanel {...searchProps} />}
        <ModelList
          filter={filter}
          cardColumnCount={Math.max(1, Math.floor((width - SIDE_PANEL_WIDTH) / MIN_CARD_WIDTH))}
          onAddModel={addModel}
          onClearFilter={
            isEqual(filter, EMPTY_MODEL_FILTER) ? undefined : () => setFilter(EMPTY_MODEL_FILTER)
          }
        />
      </View>
      {editedSearch && (
        <SavedSearchSheet
          initialSearch={editedSearch}
          onSaved={setFilter}
          onClose={() => setEditedSearch(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' } });

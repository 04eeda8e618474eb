import { isEqual, sortBy } from 'es-toolkit';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ModelFilterProps } from './ModelFilterFields';
import { Button, IconButton, ListRow, Text } from '../../../components/primitives';
import { useIsCollectionLoading } from '../../../components/sync/useIsCollectionLoading';
import type { SavedSearch } from '../../../domain/inventory/savedSearch';
import { getSavedSearches } from '../../../domain/inventory/selectors';
import { getSavedFilter } from '../../../domain/models/modelSearch';
import { normalizeText } from '../../../domain/paintText/normalize';
import { useAdapters, useInventoryStore } from '../../../store/services';
import { spacing } from '../../../theme/tokens.generated';

export interface SavedSearchListProps extends ModelFilterProps {
  /** Also receives a new, unnamed search that holds filter. */
  onEditSearch: (search: SavedSearch) => void;
}

export function SavedSearchList({
  filter,
  onChange,
  onEditSearch,
}: SavedSearchListProps): ReactNode {
  const { t } = useTranslation();
  const isLoading = useIsCollectionLoading();
  const { device } = useAdapters();
  const savedSearches = useInventoryStore(state => getSavedSearches(state.inventory));
  const searches = sortBy(savedSearches, [search => normalizeText(search.name)]);

  function renderSearch(search: SavedSearch): ReactNode {
    const { id, name } = search;
    const savedFilter = getSavedFilter(search);
    const isApplied = isEqual(savedFilter, filter);
    return (
      <View key={id} style={styles.row}>
        <View style={styles.name}>
          <ListRow
            role="radio"
            aria-checked={isApplied}
            icon={isApplied ? Check : Bookmark}
            label={name}
            hasChevron={false}
            onPress={() => onChange(savedFilter)}
          />
        </View>
        <IconButton
          icon={Pencil}
          variant="muted"
          label={t('models.savedSearches.edit', { name })}
          onPress={() => onEditSearch(search)}
        />
      </View>
    );
  }

  return (
    <>
      {searches.length > 0 ? (
        <View>{searches.map(renderSearch)}</View>
      ) : (
        <Text color="secondaryText">
          {t(isLoading ? 'sync.loadingTitle' : 'models.savedSearches.empty')}
        </Text>
      )}
      <Button
        label={t('models.savedSearches.create')}
        icon={BookmarkPlus}
        variant="secondary"
        size="medium"
        onPress={() => onEditSearch({ ...filter, id: device.createUuid(), name: '' })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.lg },
  name: { flex: 1 },
});

import { isEqual } from 'es-toolkit';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModelFilterFields } from './ModelFilterFields';
import { ModelViewFields } from './ModelViewFields';
import { QuickFilters } from './QuickFilters';
import { SavedSearchList, type SavedSearchListProps } from './SavedSearchList';
import { Button, IconButton, SearchBar, Sheet, TabHeader } from '../../../components/primitives';
import { SyncIndicator } from '../../../components/sync/SyncIndicator';
import { EMPTY_MODEL_FILTER } from '../../../domain/models/modelSearch';

interface CompactSearchHeaderProps extends SavedSearchListProps {
  actions: ReactNode;
}

/** The phone layout's header, which opens the contents of SearchSidePanel in sheets. */
export function CompactSearchHeader({
  filter,
  onChange,
  onEditSearch,
  actions,
}: CompactSearchHeaderProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'filter' | 'savedSearches' | null>(null);
  const queryOnlyFilter = { ...EMPTY_MODEL_FILTER, query: filter.query };
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <TabHeader
        title={t('models.title')}
        actions={
          <>
            <SyncIndicator />
            <IconButton
              icon={Bookmark}
              label={t('models.savedSearches.title')}
              onPress={() => setOpenSheet('savedSearches')}
            />
            {actions}
          </>
        }
      >
        <SearchBar
          placeholder={t('models.filter.searchPlaceholder')}
          value={filter.query}
          onChangeText={query => onChange({ ...filter, query })}
          trailing={
            <IconButton
              icon={SlidersHorizontal}
              variant="muted"
              label={t('models.filter.title')}
              hasIndicator={!isEqual(filter, queryOnlyFilter)}
              onPress={() => setOpenSheet('filter')}
            />
          }
        />
        <QuickFilters filter={filter} onChange={onChange} />
      </TabHeader>
      <Sheet
        isVisible={openSheet === 'filter'}
        title={t('models.filter.title')}
        action={{ label: t('common.reset'), onPress: () => onChange(queryOnlyFilter) }}
        onClose={closeSheet}
      >
        <ModelFilterFields filter={filter} onChange={onChange} />
        <ModelViewFields />
        <Button label={t('common.done')} onPress={closeSheet} />
      </Sheet>
      <Sheet
        isVisible={openSheet === 'savedSearches'}
        title={t('models.savedSearches.title')}
        onClose={closeSheet}
      >
        <SavedSearchList
          filter={filter}
          onChange={savedFilter => {
            closeSheet();
            onChange(savedFilter);
          }}
          onEditSearch={search => {
            closeSheet();
            onEditSearch(search);
          }}
        />
      </Sheet>
    </>
  );
}

import { useIsFocused } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentSearches } from './RecentSearches';
import { SearchFilterSheet } from './SearchFilterSheet';
import { SearchResults } from './SearchResults';
import { BulkActionBar } from '../../components/catalog/BulkActionBar';
import { ScanButton } from '../../components/catalog/ScanButton';
import { SelectionHeader } from '../../components/catalog/SelectionHeader';
import { Header, IconButton, Screen, SearchBar } from '../../components/primitives';
import { addRecentQuery } from '../../domain/search/recentQueries';
import { countActiveFilters, EMPTY_SEARCH_FILTER } from '../../domain/search/searchFilter';
import { usePaintSearch } from '../../hooks/catalog/usePaintSearch';
import { usePaintSelection } from '../../hooks/catalog/usePaintSelection';
import type { ScreenProps } from '../../routes/appRoutes';
import { useCatalogView } from '../../store/viewStores';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const { isStashFirst, query: initialQuery = '' } = route.params;
  const isFocused = useIsFocused();
  const selection = usePaintSelection();
  const [{ recentQueries }, updateView] = useCatalogView();
  const [query, setQuery] = useState(initialQuery);
  const [filter, setFilter] = useState(EMPTY_SEARCH_FILTER);
  const [isFilterVisible, setIsFilterVisible] = useState(false);
  const { resultQuery, result, loadMore } = usePaintSearch(query, { filter, isStashFirst });
  const filterCount = countActiveFilters(filter);

  function saveRecentQuery(): void {
    if (result?.paints.length) updateView({ recentQueries: addRecentQuery(recentQueries, query) });
  }
  const saveQueryOnBlur = useEffectEvent(saveRecentQuery);
  useEffect(() => {
    if (isFocused) return () => saveQueryOnBlur();
  }, [isFocused]);

  function changeQuery(newQuery: string): void {
    // Clearing the field ends one search; deleting its last character does not.
    if (newQuery === '' && query.length > 1) saveRecentQuery();
    setQuery(newQuery);
  }

  const searchBar = (
    <SearchBar
      autoFocus={query === initialQuery && selection.selectedIds === null}
      placeholder={t(
        isStashFirst ? 'catalog.search.stashPlaceholder' : 'catalog.searchPlaceholder',
      )}
      value={query}
      trailing={<ScanButton />}
      onChangeText={changeQuery}
      onSubmitEditing={saveRecentQuery}
    />
  );
  const filterButton = (
    <IconButton
      icon={SlidersHorizontal}
      label={
        filterCount > 0
          ? t('catalog.filter.titleWithCount', { filterCount })
          : t('catalog.filter.title')
      }
      hasIndicator={filterCount > 0}
      onPress={() => setIsFilterVisible(true)}
    />
  );

  return (
    <Screen>
      {selection.selectedIds ? (
        <SelectionHeader selection={selection} paints={result?.paints ?? []}>
          {searchBar}
        </SelectionHeader>
      ) : (
        <Header title={t('catalog.search.title')} actions={filterButton}>
          {searchBar}
        </Header>
      )}

      {resultQuery === '' ? (
        <RecentSearches onSelect={setQuery} />
      ) : (
        <SearchResults
          query={resultQuery}
          result={result}
          selection={selection}
          isStashFirst={isStashFirst}
          onLoadMore={loadMore}
          onResetFilter={filterCount > 0 ? () => setFilter(EMPTY_SEARCH_FILTER) : undefined}
        />
      )}
      <BulkActionBar selection={selection} />
      <SearchFilterSheet
        isVisible={isFilterVisible}
        filter={filter}
        onChange={setFilter}
        onClose={() => setIsFilterVisible(false)}
      />
    </Screen>
  );
}

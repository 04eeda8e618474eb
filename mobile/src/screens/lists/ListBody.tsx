import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSummary } from './ListSummary';
import { SectionedPaintList } from './SectionedPaintList';
import { StashRow } from './StashRow';
import { ToBuyFooter } from './toBuy/ToBuyFooter';
import { ToBuyProvider } from './toBuy/ToBuyProvider';
import { ToBuyRow } from './toBuy/ToBuyRow';
import type { ListFilter } from './useListFilter';
import { PaintList } from '../../components/paint/PaintList';
import { EmptyState, RefreshControl } from '../../components/primitives';
import type { PaintListSource } from '../../domain/lists/paintListSource';
import type { PaintSelection } from '../../hooks/catalog/usePaintSelection';
import { useAccountServices } from '../../store/services';

interface ListBodyProps extends Pick<ListFilter, 'order' | 'layout' | 'visiblePaints'> {
  source: PaintListSource;
  query: string;
  selection: PaintSelection;
  onAdd: () => void;
  onClearFilters: () => void;
}

export function ListBody({
  source,
  order,
  layout,
  visiblePaints,
  query,
  selection,
  onAdd,
  onClearFilters,
}: ListBodyProps): ReactNode {
  const { t } = useTranslation();
  const { syncInventory } = useAccountServices().sync;
  const isBrowsing = selection.selectedIds === null && visiblePaints.length > 0;

  const listProps = {
    paints: visiblePaints,
    selection,
    refreshControl: <RefreshControl onRefresh={syncInventory} />,
    ListHeaderComponent:
      visiblePaints.length > 0 ? (
        <ListSummary
          source={source}
          paintCount={visiblePaints.length}
          isDisabled={!isBrowsing}
          onAdd={onAdd}
        />
      ) : null,
    ListEmptyComponent: (
      <EmptyState
        icon={SearchX}
        title={t('lists.empty.search.title')}
        message={t('lists.empty.search.message')}
        secondaryAction={{ label: t('catalog.browser.showAll'), onPress: onClearFilters }}
      />
    ),
  };

  if (source.kind === 'toBuy') {
    return (
      <ToBuyProvider>
        <SectionedPaintList
          {...listProps}
          order={order}
          query={query}
          RowComponent={ToBuyRow}
          ListFooterComponent={isBrowsing && query === '' ? <ToBuyFooter /> : null}
        />
      </ToBuyProvider>
    );
  }
  if (order === 'location' || (source.kind === 'stash' && order === 'brand' && layout === 'list')) {
    return (
      <SectionedPaintList {...listProps} order={order} query={query} RowComponent={StashRow} />
    );
  }
  return (
    <PaintList
      {...listProps}
      layout={layout}
      scrollResetKey={query}
      hasOwnedMarks={source.kind !== 'stash'}
      RowComponent={source.kind === 'stash' ? StashRow : undefined}
    />
  );
}

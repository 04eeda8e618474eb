import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandCard } from './BrandCard';
import { useRefreshCatalog } from './useRefreshCatalog';
import { PaletteThumbnail } from '../../components/paint/PaletteStrip';
import {
  EmptyState,
  ListRow,
  RefreshControl,
  RowGroup,
  useContentStyle,
} from '../../components/primitives';
import type { CatalogSection } from '../../domain/catalog/paint';
import { summarizeBrands } from '../../domain/catalog/sections';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useCustomPaints } from '../../hooks/catalog/usePaints';
import { useAppNavigation } from '../../routes/appRoutes';
import { spacing } from '../../theme/tokens.generated';

const CARD_GAP = spacing.md;
const PREFERRED_CARD_WIDTH = 190;

function CustomPaintsLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const paints = useCustomPaints();
  if (paints.length === 0) return null;
  return (
    <RowGroup style={styles.customPaints}>
      <ListRow
        label={t('catalog.customPaint.listTitle')}
        description={t('common.paintCount', { count: paints.length })}
        leading={<PaletteThumbnail paints={paints} />}
        onPress={() => navigation.navigate('CustomPaints')}
      />
    </RowGroup>
  );
}

export function BrandGrid({ section }: { section: CatalogSection }): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const summaries = useMemo(() => summarizeBrands(catalog, section), [catalog, section]);
  const contentStyle = useContentStyle({ isWide: true });
  const refreshCatalog = useRefreshCatalog();
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const contentWidth = width - left - right - 2 * spacing.lg;
  const columnCount = Math.max(1, Math.round(contentWidth / (PREFERRED_CARD_WIDTH * fontScale)));
  const cardWidth = (contentWidth - CARD_GAP * (columnCount - 1)) / columnCount;
  const cardStyle = useMemo(() => [styles.card, { width: cardWidth }], [cardWidth]);
  return (
    <FlatList
      // FlatList cannot change numColumns without mounting again, and a section starts at its top.
      key={`${section}/${columnCount}`}
      data={summaries}
      keyExtractor={summary => summary.brand.id}
      renderItem={({ item }) => <BrandCard summary={item} section={section} style={cardStyle} />}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={contentStyle}
      refreshControl={<RefreshControl onRefresh={refreshCatalog} />}
      ListHeaderComponent={section === 'model' ? <CustomPaintsLink /> : null}
      ListEmptyComponent={
        <EmptyState
          title={t('catalog.emptySection.title')}
          message={t('catalog.emptySection.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: CARD_GAP },
  card: { marginBottom: CARD_GAP },
  customPaints: { marginBottom: CARD_GAP },
});

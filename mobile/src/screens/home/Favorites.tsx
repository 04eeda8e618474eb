import { uniq } from 'es-toolkit';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { PaintTile } from '../../components/paint/PaintTile';
import { PaletteThumbnail } from '../../components/paint/PaletteStrip';
import { IconTile, ListRow, RowGroup, Section, useTextScale } from '../../components/primitives';
import { useIsCollectionLoading } from '../../components/sync/useIsCollectionLoading';
import type { Paint, PaintType } from '../../domain/catalog/paint';
import { getFavoritePaintIds } from '../../domain/inventory/selectors';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { usePaints } from '../../hooks/catalog/usePaints';
import { usePaintsOfType } from '../../hooks/catalog/usePaintsOfType';
import { useOwnedCount } from '../../hooks/inventory/useOwnedCount';
import { useAppNavigation } from '../../routes/appRoutes';
import { useInventoryStore } from '../../store/services';
import { spacing } from '../../theme/tokens.generated';

const TILE_WIDTH = 72;

function FavoritePaints({ paints }: { paints: readonly Paint[] }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const tileWidth = TILE_WIDTH * useTextScale();
  return (
    <Section
      title={t('lists.favorites')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigate('PaintList', { source: { kind: 'favorites' } }),
      }}
    >
      <FlatList
        horizontal
        data={paints}
        renderItem={({ item }) => <PaintTile paint={item} width={tileWidth} />}
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.carouselContent}
      />
    </Section>
  );
}

function FavoriteTypeRow({ type }: { type: PaintType }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const catalog = useCatalog();
  const paints = usePaintsOfType(type.id);
  const ownedCount = useOwnedCount(paints);
  return (
    <ListRow
      label={type.name}
      description={t('home.ownedOfType', {
        brand: catalog.getBrand(type.brandId)?.name,
        ownedCount,
        totalCount: paints.length,
      })}
      leading={<PaletteThumbnail paints={paints} />}
      onPress={() => navigate('PaintType', { typeId: type.id })}
    />
  );
}

export function Favorites(): ReactNode {
  const { t } = useTranslation();
  const isLoading = useIsCollectionLoading();
  const catalog = useCatalog();
  const paints = usePaints(
    useInventoryStore(useShallow(state => getFavoritePaintIds(state.inventory))),
  );
  const typeIds = useInventoryStore(state => state.inventory.favoriteTypeIds);
  const types = uniq(typeIds.flatMap(typeId => catalog.getType(typeId) ?? []));

  if (paints.length === 0 && types.length === 0) {
    if (isLoading) return null;
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Star} tone="accent" />}
          label={t('home.noFavorites.title')}
          description={t('home.noFavorites.message')}
        />
      </RowGroup>
    );
  }
  return (
    <>
      {paints.length > 0 && <FavoritePaints paints={paints} />}
      {types.length > 0 && (
        <Section title={t('home.favoriteTypes')}>
          <RowGroup>
            {types.map(type => (
              <FavoriteTypeRow key={type.id} type={type} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The top padding leaves room for the marks that overhang a tile.
  carousel: { marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
  carouselContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});

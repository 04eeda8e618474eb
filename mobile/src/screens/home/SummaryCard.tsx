import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GettingStarted } from './GettingStarted';
import { PaletteStrip } from '../../components/paint/PaletteStrip';
import { Card, CountTiles, useIsWideLayout } from '../../components/primitives';
import { useIsCollectionLoading } from '../../components/sync/useIsCollectionLoading';
import { getLists } from '../../domain/inventory/selectors';
import { useStashPaints, useToBuyPaints } from '../../hooks/catalog/usePaints';
import { useSuppliesToBuy } from '../../hooks/inventory/useSupplies';
import { useFormatters } from '../../hooks/localization/useFormatters';
import { useAppNavigation } from '../../routes/appRoutes';
import { useInventoryStore } from '../../store/services';
import { createThemedStyles } from '../../theme/createThemedStyles';

const PHONE_COLOR_COUNT = 26;
const WIDE_COLOR_COUNT = 48;
const PALETTE_HEIGHT = 56;

function StashPalette(): ReactNode {
  const maxColorCount = useIsWideLayout() ? WIDE_COLOR_COUNT : PHONE_COLOR_COUNT;
  const paints = useStashPaints();
  return <PaletteStrip paints={paints} maxColorCount={maxColorCount} height={PALETTE_HEIGHT} />;
}

export function SummaryCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const stashCount = useStashPaints().length;
  const isStashEmpty = stashCount === 0;
  const toBuyCount = useToBuyPaints().length + useSuppliesToBuy().length;
  const listCount = useInventoryStore(state => getLists(state.inventory).length);
  const isLoading = useIsCollectionLoading();
  const formatCount = (count: number): string =>
    isLoading && count === 0 ? '–' : formatNumber(count);

  const tiles = [
    {
      label: t('lists.stash'),
      value: formatCount(stashCount),
      onPress: () => navigation.navigate('PaintList', { source: { kind: 'stash' } }),
    },
    {
      label: t('lists.toBuy'),
      value: formatCount(toBuyCount),
      onPress: () => navigation.navigate('PaintList', { source: { kind: 'toBuy' } }),
    },
    {
      label: t('lists.title'),
      value: formatCount(listCount),
      onPress: () =>
        navigation.popTo('Tabs', { screen: 'ListsTab', params: { screen: 'Lists', pop: true } }),
    },
  ];

  return (
    <>
      {isStashEmpty && <GettingStarted />}
      <Card>
        {!isStashEmpty && (
          <View style={styles.palette}>
            <StashPalette />
          </View>
        )}
        <CountTiles tiles={tiles} />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  palette: {
    height: PALETTE_HEIGHT,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
}));

import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListContents } from './useListContents';
import { joinMetadata } from '../../components/joinMetadata';
import { PaletteStrip } from '../../components/paint/PaletteStrip';
import { Card, Icon, IconTile, Text, useIsWideLayout } from '../../components/primitives';
import { useIsCollectionLoading } from '../../components/sync/useIsCollectionLoading';
import { getLowStockPaintIds } from '../../domain/inventory/selectors';
import { usePaints } from '../../hooks/catalog/usePaints';
import { useSuppliesToBuy } from '../../hooks/inventory/useSupplies';
import { useAppNavigation } from '../../routes/appRoutes';
import { useInventoryStore } from '../../store/services';
import { spacing } from '../../theme/tokens.generated';

interface BuiltInListCardProps {
  kind: 'stash' | 'toBuy';
  detail?: string | false;
}

const ICON_TILES = {
  stash: { icon: Check, tone: 'primary' },
  toBuy: { icon: ShoppingCart, tone: 'accent' },
} as const;

function BuiltInListCard({ kind, detail }: BuiltInListCardProps): ReactNode {
  const { t } = useTranslation();
  const isLoading = useIsCollectionLoading();
  const { navigate } = useAppNavigation();
  const isWide = useIsWideLayout();
  const { title, paints } = useListContents({ kind });
  const isEmpty = paints.length === 0;
  return (
    <Card onPress={() => navigate('PaintList', { source: { kind } })} style={isWide && styles.fill}>
      {!isEmpty && <PaletteStrip paints={paints} maxColorCount={26} height={56} />}
      <View style={styles.summary}>
        <IconTile {...ICON_TILES[kind]} size={40} isRound />
        <View style={styles.fill}>
          <Text variant="section">{title}</Text>
          <Text variant="metadata" color="tertiaryText">
            {isEmpty && !detail
              ? t(isLoading ? 'sync.loadingTitle' : `lists.empty.${kind}.message`)
              : joinMetadata([t('common.paintCount', { count: paints.length }), detail])}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="neutral" />
      </View>
    </Card>
  );
}

export function BuiltInListCards(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const supplyCount = useSuppliesToBuy().length;
  const lowCount = usePaints(
    useInventoryStore(state => getLowStockPaintIds(state.inventory)),
  ).length;
  return (
    <View style={[styles.cards, isWide && styles.wideCards]}>
      <BuiltInListCard
        kind="stash"
        detail={lowCount > 0 && t('lists.runningLowCount', { lowCount })}
      />
      <BuiltInListCard
        kind="toBuy"
        detail={supplyCount > 0 && t('lists.supplyCount', { count: supplyCount })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  wideCards: { flexDirection: 'row' },
  fill: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

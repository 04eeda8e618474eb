import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OwnershipBar } from './OwnershipBar';
import { PaintFacts } from './PaintFacts';
import { PaintHeaderButtons, PaintHero } from './PaintHero';
import { PaintSummaryCard } from './PaintSummaryCard';
import { PaintTools } from './PaintTools';
import { OwnedVariantNotice, ReplacementSection, VariantSection } from './RelatedPaints';
import { NotInCatalog } from '../../components/catalog/NotInCatalog';
import { ClosestInStash } from '../../components/color/ClosestInStash';
import { ModelsUsingPaint } from '../../components/model/ModelsUsingPaint';
import { readableWidthStyle, Screen, ScrollContent } from '../../components/primitives';
import { StockSection } from '../../components/stock/StockSection';
import { usePaint } from '../../hooks/usePaints';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens.generated';

const CARD_OVERLAP = 44;

export function PaintDetailScreen({ route }: ScreenProps<'PaintDetail'>): ReactNode {
  const paint = usePaint(route.params.paintId);
  if (!paint) return <NotInCatalog />;
  return (
    <Screen>
      <PaintHeaderButtons paint={paint} />
      <ScrollContent isWide isPadded={false}>
        <PaintHero paint={paint} />
        <View style={styles.sections}>
          <PaintSummaryCard paint={paint} />
          <OwnedVariantNotice paint={paint} />
          <PaintTools paint={paint} />
          <ReplacementSection paint={paint} />
          <StockSection paint={paint} />
          <ClosestInStash paint={paint} />
          <ModelsUsingPaint paint={paint} />
          <VariantSection paint={paint} />
          <PaintFacts paint={paint} />
        </View>
      </ScrollContent>
      <OwnershipBar paint={paint} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The margin also cancels the gap that ScrollContent puts below the hero.
  sections: {
    ...readableWidthStyle,
    gap: spacing.lg,
    marginTop: -CARD_OVERLAP - spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});

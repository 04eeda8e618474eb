import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PurchaseSuggestions } from './PurchaseSuggestions';
import { SupplyList } from './SupplyList';
import { PaintSetSuggestions } from '../../../components/paintSet/PaintSetSuggestions';
import { useToBuyPaints } from '../../../hooks/catalog/usePaints';
import { spacing } from '../../../theme/tokens.generated';

/** The sections below the paints of To-buy. */
export function ToBuyFooter(): ReactNode {
  const paints = useToBuyPaints();
  return (
    <View style={styles.sections}>
      <PaintSetSuggestions neededPaints={paints} />
      <SupplyList />
      <PurchaseSuggestions />
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.lg } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PurchaseSuggestions } from './PurchaseSuggestions';
import { SupplyList } from './SupplyList';
import { spacing } from '../../../theme/tokens.generated';

/** The sections below the paints of To-buy. */
export function ToBuyFooter(): ReactNode {
  return (
    <View style={styles.sections}>
      <SupplyList />
      <PurchaseSuggestions />
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.lg } });

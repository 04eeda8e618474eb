import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from './layout';
import { spacing } from '../../theme/tokens.generated';

interface AccessoryLayoutProps {
  /** A badge, a value or a small button. */
  accessory: ReactNode;
  children: ReactNode;
}

/** Fills a row with its texts and an accessory, which moves below them when the text is large. */
export function AccessoryLayout({ accessory, children }: AccessoryLayoutProps): ReactNode {
  const isLargeText = useIsLargeText();
  const hasAccessory = Boolean(accessory);
  return (
    <>
      <View style={styles.texts}>
        {children}
        {hasAccessory && isLargeText && <View style={styles.below}>{accessory}</View>}
      </View>
      {hasAccessory && !isLargeText && <View style={styles.beside}>{accessory}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  below: { flexDirection: 'row', paddingTop: spacing.xs },
  beside: { maxWidth: '50%', alignItems: 'flex-end' },
});

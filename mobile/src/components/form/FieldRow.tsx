import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens.generated';
import { useTextScale } from '../primitives';

const MIN_FIELD_WIDTH = 110;

/** Places fields side by side, and below each other when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useTextScale() };
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={fieldStyle}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from './Card';
import { Text } from './Text';
import { radii, spacing } from '../../theme/tokens.generated';

interface SettingsGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, footer, children }: SettingsGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="tertiaryText" style={styles.caption}>
          {title}
        </Text>
      )}
      <RowGroup style={styles.rows}>{children}</RowGroup>
      {footer !== undefined && (
        <Text variant="metadata" color="tertiaryText" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  rows: { borderRadius: radii.group },
  caption: { paddingHorizontal: spacing.lg },
});

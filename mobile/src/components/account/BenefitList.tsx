import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens.generated';
import { IconTile, Text } from '../primitives';

interface BenefitListProps {
  benefits: { icon: LucideIcon; label: string }[];
}

export function BenefitList({ benefits }: BenefitListProps): ReactNode {
  return (
    <View style={styles.list}>
      {benefits.map(({ icon, label }) => (
        <View key={label} style={styles.row}>
          <IconTile icon={icon} size={36} isRound />
          <Text style={styles.label}>{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  label: { flex: 1 },
});

import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinMetadata } from '../../../components/joinMetadata';
import { Swatch } from '../../../components/paint/Swatch';
import { useStepPaints } from '../../../components/plan/useStepPaints';
import { Icon, Text } from '../../../components/primitives';
import type { PaintRequirement } from '../../../domain/inventory/paintRequirement';
import { useStashIndex } from '../../../hooks/inventory/useStashIndex';
import { radii, spacing } from '../../../theme/tokens.generated';

export function CompletedStep({ step }: { step: PaintRequirement }): ReactNode {
  const { t } = useTranslation();
  const { color, title } = useStepPaints(step, useStashIndex());
  const details = joinMetadata([
    step.part,
    step.technique && t(`plan.techniques.${step.technique}`),
    step.usage,
  ]);
  return (
    <View accessible style={styles.row}>
      <Swatch paint={color} size={32} radius={radii.chip} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {details !== '' && (
          <Text variant="caption" color="tertiaryText">
            {details}
          </Text>
        )}
      </View>
      <Icon icon={Check} size={18} color="successText" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});

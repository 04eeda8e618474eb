import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Swatch } from '../../components/paint/Swatch';
import { Card, Text } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import { spacing } from '../../theme/tokens.generated';

function LabelledSwatch({ hex, label }: { hex: string | null; label: string }): ReactNode {
  return (
    <View style={styles.column}>
      <Swatch paint={{ hex }} style={styles.swatch} />
      <Text variant="caption" color="tertiaryText">
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing for a paint that is shown in its maker's own swatch. */
export function AdjustedColorCard({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  if (paint.makerHex === null) return null;
  return (
    <Card>
      <View>
        <Text role="heading" variant="bodyStrong">
          {t('equivalents.adjustedColor.title')}
        </Text>
        <Text variant="metadata" color="secondaryText">
          {t('equivalents.adjustedColor.message')}
        </Text>
      </View>
      <View style={styles.columns}>
        <LabelledSwatch hex={paint.makerHex} label={t('equivalents.adjustedColor.maker')} />
        <LabelledSwatch hex={paint.hex} label={t('equivalents.adjustedColor.adjusted')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  swatch: { width: '100%', height: 40 },
});

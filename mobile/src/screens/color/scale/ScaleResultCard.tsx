import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text, useAnnouncement } from '../../../components/primitives';
import { getFractionDigitCount } from '../../../domain/scale/scaleConversion';
import type { ScaleResult } from '../../../domain/scale/scaleInput';
import { useFormatters } from '../../../hooks/localization/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';

const NO_VALUE = '–';

/** The source size above the converted size, in proportion. */
function SizeBars({ printPercentage }: { printPercentage: number }): ReactNode {
  const styles = useStyles();
  const maxRatio = Math.max(1, printPercentage / 100);
  return (
    <View aria-hidden style={styles.bars}>
      <View style={[styles.bar, { width: `${100 / maxRatio}%` }]} />
      <View style={[styles.bar, styles.targetBar, { width: `${printPercentage / maxRatio}%` }]} />
    </View>
  );
}

export function ScaleResultCard({ result }: { result: ScaleResult | null }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const formatValue = (value: number): string => formatNumber(value, getFractionDigitCount(value));
  const size = result?.size;
  const unitSymbol = size && t(`color.scale.unitSymbols.${size.unit}`);
  useAnnouncement(size ? `${formatValue(size.value)} ${unitSymbol}` : undefined);

  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="metadata" color="tertiaryText">
          {result
            ? t('color.scale.sizeAt', { denominator: result.targetDenominator })
            : t('color.scale.convertedSize')}
        </Text>
        <Text
          adjustsFontSizeToFit
          numberOfLines={1}
          variant="display"
          color={size ? 'text' : 'tertiaryText'}
          style={styles.size}
        >
          {size ? formatValue(size.value) : NO_VALUE}
          {size && <Text variant="subtitle"> {unitSymbol}</Text>}
        </Text>
      </View>
      <SizeBars printPercentage={result?.printPercentage ?? 0} />
      <View accessible style={styles.printRow}>
        <Text color="secondaryText" style={styles.printLabel}>
          {t('color.scale.printAt')}
        </Text>
        <Text variant="section" color="accentText" isTabular>
          {result
            ? t('color.scale.percentage', { value: formatValue(result.printPercentage) })
            : NO_VALUE}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { padding: 20, gap: spacing.lg },
  size: { fontSize: 52, lineHeight: 60, letterSpacing: -1.5 },
  bars: { gap: 6 },
  bar: { minWidth: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.outline },
  targetBar: { backgroundColor: colors.accent },
  printRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  printLabel: { flex: 1 },
}));

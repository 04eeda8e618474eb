import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isCloseDeltaE } from '../../domain/color/deltaE';
import { Text, useIsLargeText } from '../primitives';
import { useFormatDeltaE } from './useFormatDeltaE';
import { spacing } from '../../theme/tokens.generated';

interface DeltaEValueProps {
  deltaE: number;
  /** Puts "Close" beside the value instead of below it. */
  isInline?: boolean;
}

export function DeltaEValue({ deltaE, isInline = false }: DeltaEValueProps): ReactNode {
  const { t } = useTranslation();
  const formatDeltaE = useFormatDeltaE();
  const isLargeText = useIsLargeText();
  return (
    <View style={(isInline || isLargeText) && styles.line}>
      <Text variant="bodyStrong" align="right" isTabular>
        <Text variant="caption" color="tertiaryText">
          ΔE{' '}
        </Text>
        {formatDeltaE(deltaE)}
      </Text>
      {isCloseDeltaE(deltaE) && (
        <Text variant="caption" weight={500} color="successText" align="right">
          {t('color.close')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isCloseDeltaE } from '../../domain/color/deltaE';
import { useSharedTranslation } from '../../i18n/TranslationProvider';
import { Text } from '../primitives';
import { useFormatDeltaE } from './useFormatDeltaE';

export function DeltaEValue({ deltaE }: { deltaE: number }): ReactNode {
  const { t } = useSharedTranslation();
  const formatDeltaE = useFormatDeltaE();
  return (
    <View>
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

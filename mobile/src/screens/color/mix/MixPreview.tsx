import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/primitives';
import { convertHexToLab } from '../../../domain/color/convertColor';
import { spacing } from '../../../theme/tokens.generated';
import { getContrastingColorName } from '../contrastingColor';

interface MixPreviewProps {
  targetHex: string;
  predictedHex: string;
  isFeatured: boolean;
}

export const PREVIEW_HEIGHTS = { featured: 120, regular: 64 };

function LabeledColor({ hex, label }: { hex: string; label: string }): ReactNode {
  return (
    <View style={[styles.half, { backgroundColor: hex }]}>
      <Text variant="badge" color={getContrastingColorName(convertHexToLab(hex))}>
        {label}
      </Text>
    </View>
  );
}

/** The target and the predicted color, edge to edge. */
export function MixPreview({ targetHex, predictedHex, isFeatured }: MixPreviewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      style={[styles.preview, { height: PREVIEW_HEIGHTS[isFeatured ? 'featured' : 'regular'] }]}
    >
      <LabeledColor hex={targetHex} label={t('color.mix.target')} />
      <LabeledColor hex={predictedHex} label={t('color.mix.predicted')} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg, paddingBottom: 10 },
});

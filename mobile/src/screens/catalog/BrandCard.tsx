import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PaletteStrip } from '../../components/paint/PaletteStrip';
import { Card, Text } from '../../components/primitives';
import { sampleBrandPaints, type BrandSummary } from '../../domain/catalog/sections';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useAppNavigation } from '../../routes/appRoutes';

interface BrandCardProps {
  summary: BrandSummary;
  style: StyleProp<ViewStyle>;
}

const PALETTE_SAMPLE_COUNT = 100;

export const BrandCard = memo(function BrandCard({ summary, style }: BrandCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const paints = useMemo(
    () => sampleBrandPaints(catalog, summary, PALETTE_SAMPLE_COUNT),
    [catalog, summary],
  );
  return (
    <Card
      style={[styles.card, style]}
      onPress={() =>
        navigation.navigate('Brand', { brandId: summary.brand.id, section: summary.section })
      }
    >
      <PaletteStrip paints={paints} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {summary.brand.name}
        </Text>
        <Text variant="metadata" color="tertiaryText">
          {t('common.paintCount', { count: summary.paintCount })}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 10, gap: 8 },
  texts: { paddingHorizontal: 2, paddingBottom: 2 },
});

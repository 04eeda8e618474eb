import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUsage } from './useUsage';
import { Card, SegmentedBar, Skeleton, Text } from '../../components/primitives';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import { useFormatters } from '../../hooks/useFormatters';
import { useInventoryStore } from '../../store/inventoryStore';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens.generated';

const KINDS = [
  { kind: 'photo', color: 'primary' },
  { kind: 'model3d', color: 'accent' },
  { kind: 'document', color: 'neutral' },
] as const;

export function UsageCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBytes } = useFormatters();
  const usage = useUsage();
  const attachments = useInventoryStore(state => getReferencedAttachments(state.inventory));
  if (usage === 'loading') {
    return (
      <Card style={styles.card}>
        <Skeleton width="55%" height={34} />
        <Skeleton height={8} />
        <Skeleton width="75%" height={18} />
      </Card>
    );
  }

  // The server counts bytes but does not know kinds, so the inventory supplies their proportions.
  const attachedBytes = sumBy(attachments, file => file.bytes);
  const isOffline = usage === 'unavailable';
  const usedFraction = isOffline ? 1 : usage.usedBytes / usage.quotaBytes;
  const segments = KINDS.map(({ kind, color }) => {
    const kindBytes = sumBy(attachments, file => (file.kind === kind ? file.bytes : 0));
    return { color, fraction: kindBytes && (usedFraction * kindBytes) / attachedBytes };
  });

  return (
    <Card style={styles.card}>
      <View style={styles.amount}>
        <Text variant="title">{formatBytes(isOffline ? attachedBytes : usage.usedBytes)}</Text>
        <Text variant="metadata" color="tertiaryText">
          {isOffline
            ? t('storage.inUse')
            : t('storage.ofQuota', { quota: formatBytes(usage.quotaBytes) })}
        </Text>
      </View>
      <SegmentedBar label={t('storage.usageLabel')} segments={segments} />
      <View style={styles.legend}>
        {KINDS.map(({ kind, color }) => (
          <View key={kind} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text variant="metadata" color="tertiaryText">
              {t(`storage.kinds.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
      {isOffline && (
        <Text variant="metadata" color="tertiaryText">
          {t('storage.usageUnavailable')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18 },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 9, height: 9, borderRadius: radii.full },
});

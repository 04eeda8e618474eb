import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUsage } from './useUsage';
import { Card, SegmentedBar, Skeleton, Text } from '../../components/primitives';
import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import type { Attachment } from '../../domain/inventory/attachment';
import { useFormatters } from '../../hooks/localization/useFormatters';
import { useInventoryStore } from '../../store/services';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens.generated';

const KINDS = [
  { kind: 'photo', color: 'primary' },
  { kind: 'model3d', color: 'accent' },
  { kind: 'document', color: 'neutral' },
] as const;

interface UsageBarProps {
  attachments: readonly Attachment[];
  usedFraction: number;
}

/** The server reports bytes without file kinds, so attachments supply their proportions. */
function UsageBar({ attachments, usedFraction }: UsageBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const attachedBytes = sumBy(attachments, file => file.bytes);
  const segments = KINDS.map(({ kind, color }) => {
    const kindBytes = sumBy(attachments, file => (file.kind === kind ? file.bytes : 0));
    return { color, fraction: kindBytes && (usedFraction * kindBytes) / attachedBytes };
  });
  return (
    <>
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
    </>
  );
}

export function UsageCard(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const usage = useUsage();
  const attachments = useInventoryStore(state => getReferencedAttachments(state.inventory));
  if (usage === 'loading') {
    return (
      <Card aria-label={t('common.loading')} style={styles.card}>
        <Skeleton width="55%" height={34} />
        <Skeleton height={8} />
        <Skeleton width="75%" height={18} />
      </Card>
    );
  }

  const isOffline = usage === 'unavailable';
  const usedBytes = isOffline ? sumBy(attachments, file => file.bytes) : usage.usedBytes;
  return (
    <Card style={styles.card}>
      <View style={styles.amount}>
        <Text variant="title">{formatBytes(usedBytes)}</Text>
        <Text variant="metadata" color="tertiaryText">
          {isOffline
            ? t('storage.inUse')
            : t('storage.ofQuota', { quota: formatBytes(usage.quotaBytes) })}
        </Text>
      </View>
      {isOffline ? (
        <Text variant="metadata" color="tertiaryText">
          {t('storage.usageUnavailable')}
        </Text>
      ) : (
        <UsageBar attachments={attachments} usedFraction={usedBytes / usage.quotaBytes} />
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

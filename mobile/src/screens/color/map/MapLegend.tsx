import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { MapContent } from './useMapContent';
import { Badge, Text } from '../../../components/primitives';
import { createThemedStyles } from '../../../theme/createThemedStyles';

interface MapLegendProps {
  content: MapContent;
  isStash: boolean;
}

function LegendItem({
  label,
  dotStyle,
}: {
  label: string;
  dotStyle?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <View style={styles.disc}>
        <View style={[styles.dot, dotStyle]} />
      </View>
      <Text variant="metadata" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

export function MapLegend({ content: { counts, focusPaint }, isStash }: MapLegendProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      {!isStash && (
        <View style={styles.items}>
          {focusPaint && (
            <LegendItem
              label={t('color.map.thisPaint')}
              dotStyle={[styles.focusedDot, { backgroundColor: focusPaint.hex }]}
            />
          )}
          <LegendItem
            label={t('color.map.owned', { total: counts.owned })}
            dotStyle={styles.ownedDot}
          />
          {!focusPaint && (
            <LegendItem label={t('color.map.notOwned', { total: counts.notOwned })} />
          )}
          <Badge
            tone={counts.toBuy > 0 ? 'accent' : 'neutral'}
            label={t('color.map.onToBuy', { total: counts.toBuy })}
          />
        </View>
      )}
      {counts.colorless > 0 && (
        <Text variant="caption" color="tertiaryText" align="center">
          {t('color.map.colorless', { count: counts.colorless })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  legend: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  items: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // The map's disc is light in both themes.
  disc: { padding: 4, borderRadius: radii.full, backgroundColor: colors.onMedia },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.onMedia,
    backgroundColor: colors.neutral,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  ownedDot: { outlineWidth: 2, outlineColor: colors.media },
  focusedDot: { width: 16, height: 16, outlineWidth: 2, outlineColor: colors.accent },
}));

import { range } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  cancelAnimation,
} from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens.generated';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

const PULSE_DURATION_MS = 800;

/** Reanimated stops the animation under Reduce Motion. */
function Pulse({ children }: { children: ReactNode }): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  return <Animated.View style={pulseStyle}>{children}</Animated.View>;
}

function SkeletonBlock({ width = '100%', height, radius = radii.chip }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.secondary }} />
  );
}

/** A pulsing block in the shape of loading content. */
export function Skeleton(props: SkeletonProps): ReactNode {
  return (
    <Pulse>
      <SkeletonBlock {...props} />
    </Pulse>
  );
}

/** Skeletons in the shape of rows with a swatch or thumbnail. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Pulse>
        {range(rowCount).map(index => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={48} height={48} radius={radii.field} />
            <View style={styles.lines}>
              <SkeletonBlock width="65%" height={14} />
              <SkeletonBlock width="40%" height={12} />
            </View>
          </View>
        ))}
      </Pulse>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  lines: { flex: 1, gap: spacing.sm },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from './Icon';
import { useIsLargeText, useIsNarrowLayout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ToolTileProps {
  icon: LucideIcon;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ToolTile({ icon, label, isDisabled, onPress }: ToolTileProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable isDisabled={isDisabled} onPress={() => onPress()} style={styles.tile}>
      <View style={[styles.circle, isNarrow && styles.narrowCircle]}>
        <Icon icon={icon} />
      </View>
      <Text variant={isNarrow ? 'caption' : 'label'} weight={500} color="secondaryText">
        {label}
      </Text>
    </Touchable>
  );
}

/** Spreads ToolTiles across a padded screen. They scroll on overflow, and wrap with large text. */
export function ToolTileRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (isLargeText) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { flexGrow: 1, justifyContent: 'space-around', paddingHorizontal: spacing.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.lg,
  },
  tile: { alignItems: 'center', gap: 6, paddingHorizontal: 3 },
  circle: {
    width: 56,
    height: 56,
    marginHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  narrowCircle: { width: 48, height: 48, marginHorizontal: 2 },
}));

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from './Icon';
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
  return (
    <Touchable isDisabled={isDisabled} onPress={() => onPress()} style={styles.tile}>
      <View style={styles.circle}>
        <Icon icon={icon} />
      </View>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
    </Touchable>
  );
}

/** Spreads ToolTiles across a padded screen, and scrolls when their labels do not fit. */
export function ToolTileRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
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
  tile: { minWidth: 72, alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.full,
    borderWidth: 1,
  },
}));

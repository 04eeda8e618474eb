import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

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

const MIN_TILE_WIDTH = 68;

export function ToolTile({ icon, label, isDisabled, onPress }: ToolTileProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <View style={styles.circle}>
        <Icon icon={icon} />
      </View>
      <Text variant="label" color="secondaryText" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Spreads ToolTiles evenly, on more lines when the window is narrow or the text is large. */
export function ToolTileRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  tile: { flexGrow: 1, alignItems: 'center', gap: 6 },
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

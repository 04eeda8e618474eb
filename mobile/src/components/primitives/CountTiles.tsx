import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { ColorName } from '../../theme/theme';

interface CountTile {
  label: string;
  /** The formatted count. */
  value: string;
  color?: ColorName;
  onPress?: () => void;
}

export function CountTiles({ tiles }: { tiles: readonly CountTile[] }): ReactNode {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const tileStyle = isStacked ? styles.stackedTile : styles.tile;
  const dividerStyle = isStacked ? styles.topDivider : styles.leftDivider;
  return (
    <View style={!isStacked && styles.row}>
      {tiles.map(({ label, value, color, onPress }, index) => {
        const tileProps = {
          'aria-label': `${label}, ${value}`,
          style: [tileStyle, index > 0 && dividerStyle],
          children: (
            <>
              <Text
                variant="headline"
                color={color}
                isTabular
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {value}
              </Text>
              <Text variant="metadata" color="tertiaryText" align="center">
                {label}
              </Text>
            </>
          ),
        };
        return onPress ? (
          <Touchable key={label} {...tileProps} onPress={() => onPress()} />
        ) : (
          <View key={label} {...tileProps} accessible role="group" />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row' },
  tile: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: 2,
  },
  stackedTile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
  topDivider: { borderTopWidth: 1, borderColor: colors.divider },
  leftDivider: { borderLeftWidth: 1, borderColor: colors.divider },
}));

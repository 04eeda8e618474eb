import type { ReactNode } from 'react';
import { View } from 'react-native';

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
  return (
    <View style={styles.row}>
      {tiles.map(({ label, value, color, onPress }, index) => {
        const tileProps = {
          'aria-label': `${label}, ${value}`,
          style: [styles.tile, index > 0 && styles.divided],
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

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  row: { flexDirection: 'row' },
  tile: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
  },
  divided: { borderLeftWidth: 1, borderColor: colors.divider },
}));

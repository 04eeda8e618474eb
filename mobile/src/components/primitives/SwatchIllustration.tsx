import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';

const CARDS = [
  { color: 'illustrationBlue', rotate: '-18deg', translateY: 7 },
  { color: 'illustrationGreen', rotate: '-6deg', translateY: 0 },
  { color: 'illustrationYellow', rotate: '6deg', translateY: 0 },
  { color: 'illustrationRed', rotate: '18deg', translateY: 7 },
] as const;

export function SwatchIllustration(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {CARDS.map(({ color, rotate, translateY }) => (
        <View key={color} style={[styles.card, { transform: [{ translateY }, { rotate }] }]}>
          <View style={[styles.color, { backgroundColor: colors[color] }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', paddingBottom: spacing.md },
  card: {
    width: 62,
    height: 80,
    marginHorizontal: -9,
    padding: 3,
    backgroundColor: colors.raisedSurface,
    borderColor: colors.surface,
    borderWidth: 1,
    borderRadius: radii.field,
    boxShadow: shadows.floating,
  },
  color: { height: 54, borderRadius: radii.chip },
}));

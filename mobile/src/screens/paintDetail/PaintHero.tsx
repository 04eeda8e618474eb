import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Swatch } from '../../components/paint/Swatch';
import type { Paint } from '../../domain/catalog/paint';
import { convertHexToLab } from '../../domain/color/convertColor';
import { getDeltaE } from '../../domain/color/deltaE';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens.generated';

export const CARD_OVERLAP = 44;
const HERO_HEIGHT = 224;
const DISC_SIZE = 140;
/** Below this difference from the page's background, a full-width swatch looks like an empty page. */
const MIN_BACKGROUND_DELTA_E = 6;

export function PaintHero({ paint }: { paint: Paint }): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const height = HERO_HEIGHT + top;
  const matchesBackground =
    paint.lab !== null &&
    getDeltaE(paint.lab, convertHexToLab(colors.background)) < MIN_BACKGROUND_DELTA_E;

  if (!matchesBackground) {
    return <Swatch paint={paint} radius={0} style={{ width: '100%', height }} />;
  }
  return (
    <View style={[styles.backdrop, { height, paddingTop: top, backgroundColor: colors.outline }]}>
      <Swatch paint={paint} size={DISC_SIZE} radius={radii.full} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', paddingBottom: CARD_OVERLAP },
});

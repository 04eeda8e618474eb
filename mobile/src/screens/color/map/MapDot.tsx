import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Text } from '../../../components/primitives';
import type { ColoredPaint } from '../../../domain/color/coloredPaint';
import { getDotRadiusPt, getMapPosition } from '../../../domain/color/colorMap';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { getContrastingColorName } from '../contrastingColor';

interface MapDotProps {
  paint: ColoredPaint;
  paintCount: number;
  /** Draws paintCount on the dot. */
  hasLabel: boolean;
  /** Draws the black ring of an owned paint, which the white border separates from a dark color. */
  isMarked: boolean;
  /** Draws the paint that the map was opened on. */
  isFocused: boolean;
}

const FOCUSED_RADIUS_PT = 13;
const RING_RADIUS_PT = 18;

/** The position is a percentage of the disc's bounding square, so it holds at any zoom. */
function getCircleLayout(paint: ColoredPaint, radiusPt: number): ViewStyle {
  const { x, y } = getMapPosition(paint.lab);
  return {
    position: 'absolute',
    left: `${50 * (1 + x)}%`,
    top: `${50 * (1 + y)}%`,
    width: 2 * radiusPt,
    height: 2 * radiusPt,
    margin: -radiusPt,
    borderRadius: radiusPt,
  };
}

export function HighlightRing({ paint }: Pick<MapDotProps, 'paint'>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.ring, getCircleLayout(paint, RING_RADIUS_PT)]} />;
}

export const MapDot = memo(function MapDot(props: MapDotProps): ReactNode {
  const { paint, paintCount, hasLabel, isMarked, isFocused } = props;
  const styles = useStyles();
  const layout = getCircleLayout(paint, isFocused ? FOCUSED_RADIUS_PT : getDotRadiusPt(paintCount));
  return (
    <>
      {isFocused && <HighlightRing paint={paint} />}
      <View
        testID={isMarked ? 'owned-dot' : 'dot'}
        style={[styles.dot, isMarked && styles.markedDot, layout, { backgroundColor: paint.hex }]}
      >
        {hasLabel && (
          <Text
            allowFontScaling={false}
            weight={700}
            color={getContrastingColorName(paint.lab)}
            style={styles.count}
          >
            {paintCount}
          </Text>
        )}
      </View>
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.25,
    borderColor: colors.onMedia,
    // Without clipping, iOS renders the border to a new image after each layout.
    overflow: 'hidden',
  },
  markedDot: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.media },
  count: { fontSize: 9.5, lineHeight: 12 },
  ring: { borderWidth: 3, borderColor: colors.accent, overflow: 'hidden' },
}));

import { memo, type ReactNode } from 'react';
import { Circle, Text as SvgText } from 'react-native-svg';

import type { ColoredPaint } from '../../../domain/color/coloredPaint';
import { getDotRadiusPt } from '../../../domain/color/colorMap';
import { fontFamilyByWeight } from '../../../theme/fonts';
import { useTheme } from '../../../theme/ThemeProvider';
import { getContrastingColorName } from '../contrastingColor';

interface MapDotProps {
  x: number;
  y: number;
  paint: ColoredPaint;
  paintCount: number;
  /** Draws the dark ring of an owned paint. */
  isMarked: boolean;
  /** Draws the paint that the map was opened on. */
  isFocused: boolean;
}

const FOCUSED_RADIUS = 12;
const COUNT_FONT_SIZE = 9.5;

export const MapDot = memo(function MapDot(props: MapDotProps): ReactNode {
  const { x, y, paint, paintCount, isMarked, isFocused } = props;
  const { colors } = useTheme();
  return (
    <>
      {isFocused && (
        <Circle
          cx={x}
          cy={y}
          r={FOCUSED_RADIUS + 4}
          fill={colors.onMedia}
          stroke={colors.accent}
          strokeWidth={3}
        />
      )}
      <Circle
        testID={isMarked ? 'owned-dot' : 'dot'}
        cx={x}
        cy={y}
        r={isFocused ? FOCUSED_RADIUS : getDotRadiusPt(paintCount)}
        fill={paint.hex}
        stroke={isMarked ? colors.media : colors.onMedia}
        strokeWidth={isMarked ? 2 : 1.25}
      />
      {paintCount > 1 && (
        <SvgText
          x={x}
          y={y + 0.36 * COUNT_FONT_SIZE}
          textAnchor="middle"
          fontFamily={fontFamilyByWeight[700]}
          fontSize={COUNT_FONT_SIZE}
          fill={colors[getContrastingColorName(paint.lab)]}
        >
          {paintCount}
        </SvgText>
      )}
    </>
  );
});

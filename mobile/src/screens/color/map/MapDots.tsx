import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { MapDot } from './MapDot';
import { isInFrame, type MapFrame } from './mapFrame';
import type { ColoredPaint } from '../../../domain/color/coloredPaint';
import { type StackedCluster, getMapPosition } from '../../../domain/color/colorMap';
import type { MapViewport } from '../../../domain/color/mapViewport';
import { useTheme } from '../../../theme/ThemeProvider';

interface MapDotsProps {
  frame: MapFrame;
  viewport: MapViewport;
  clusters: readonly StackedCluster[];
  selectedPaint: ColoredPaint | undefined;
}

/** Dots this far outside the frame are drawn too, so a pan reveals them before the next redraw. */
const OVERSCAN_PT = 80;
const CHROMA_RING_FRACTIONS = [0.25, 0.5, 0.75];

export function MapDots({ frame, viewport, clusters, selectedPaint }: MapDotsProps): ReactNode {
  const { colors } = useTheme();
  const width = frame.width + 2 * OVERSCAN_PT;
  const height = frame.height + 2 * OVERSCAN_PT;
  const discRadiusPt = frame.radius * viewport.zoom;
  // A pan moves only the view box, so the dots keep their props and do not render again.
  const left = viewport.centerX * discRadiusPt - width / 2;
  const top = viewport.centerY * discRadiusPt - height / 2;
  const selection = selectedPaint && getMapPosition(selectedPaint.lab);

  const dots = clusters
    .filter(({ position }) => isInFrame(frame, viewport, position, OVERSCAN_PT))
    .map(({ position, paints, isFocused, isMarked }) => (
      <MapDot
        key={paints[0].id}
        x={position.x * discRadiusPt}
        y={position.y * discRadiusPt}
        paint={paints[0]}
        paintCount={paints.length}
        isFocused={isFocused}
        isMarked={isMarked}
      />
    ));

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={styles.layer}
    >
      {CHROMA_RING_FRACTIONS.map(fraction => (
        <Circle
          key={fraction}

          r={fraction * discRadiusPt}
          fill="none"
          stroke={colors.media}
          strokeOpacity={0.07}
        />
      ))}
      {dots}
      {selection && (
        <Circle
          cx={selection.x * discRadiusPt}
          cy={selection.y * discRadiusPt}
          r={16}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: -OVERSCAN_PT, left: -OVERSCAN_PT },
});

import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { MapDot } from './MapDot';
import { isInFrame, type MapFrame, projectPoint } from './mapFrame';
import type { MapContent } from './useMapContent';
import type { ColoredPaint } from '../../../domain/color/coloredPaint';
import { type Cluster, getMapPosition } from '../../../domain/color/colorMap';
import type { MapViewport } from '../../../domain/color/mapViewport';
import { useTheme } from '../../../theme/ThemeProvider';

interface MapDotsProps {
  frame: MapFrame;
  viewport: MapViewport;
  clusters: readonly Cluster[];
  content: MapContent;
  selectedPaint: ColoredPaint | undefined;
}

/** Dots this far outside the frame are drawn too, so a pan reveals them before the next redraw. */
const OVERSCAN_PT = 80;
const CHROMA_RING_FRACTIONS = [0.25, 0.5, 0.75];

export function MapDots({
  frame,
  viewport,
  clusters,
  content,
  selectedPaint,
}: MapDotsProps): ReactNode {
  const { colors } = useTheme();
  const { focusPaint, markedIds } = content;
  const width = frame.width + 2 * OVERSCAN_PT;
  const height = frame.height + 2 * OVERSCAN_PT;
  const origin = projectPoint(frame, viewport, { x: 0, y: 0 });
  const selection =
    selectedPaint && projectPoint(frame, viewport, getMapPosition(selectedPaint.lab));

  const dots = useMemo(
    () =>
      clusters
        .map(({ position, paints }) => ({
          paints,
          offset: projectPoint(frame, viewport, position),
          isFocused: paints[0] === focusPaint,
        }))
        .filter(({ offset }) => isInFrame(frame, offset, OVERSCAN_PT))
        .sort(
          (first, second) =>
            Number(first.isFocused) - Number(second.isFocused) ||
            first.paints.length - second.paints.length,
        )
        .map(({ paints, offset, isFocused }) => (
          <MapDot
            key={paints[0].id}
            {...offset}
            paint={paints[0]}
            paintCount={paints.length}
            isFocused={isFocused}
            isMarked={paints.some(paint => markedIds.has(paint.id))}
          />
        )),
    [clusters, focusPaint, frame, markedIds, viewport],
  );

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      style={styles.layer}
    >
      {CHROMA_RING_FRACTIONS.map(fraction => (
        <Circle
          key={fraction}
          cx={origin.x}
          cy={origin.y}
          r={fraction * frame.radius * viewport.zoom}
          fill="none"
          stroke={colors.media}
          strokeOpacity={0.07}
        />
      ))}
      {dots}
      {selection && (
        <Circle
          cx={selection.x}
          cy={selection.y}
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

import { memo, type ReactNode } from 'react';

import { MapDot } from './MapDot';
import { isInFrame, type MapFrame } from './mapFrame';
import type { StackedCluster } from '../../../domain/color/colorMap';
import type { MapViewport } from '../../../domain/color/mapViewport';

interface MapDotsProps {
  frame: MapFrame;
  viewport: MapViewport;
  clusters: readonly StackedCluster[];
}

/** Dots this far outside the frame are drawn too, so a pan reveals them before the next redraw. */
const OVERSCAN_PT = 80;

export const MapDots = memo(function MapDots({
  frame,
  viewport,
  clusters,
}: MapDotsProps): ReactNode {
  return clusters
    .filter(({ position }) => isInFrame(frame, viewport, position, OVERSCAN_PT))
    .map(({ paints, isFocused, isMarked }) => (
      <MapDot
        key={paints[0].id}
        paint={paints[0]}
        paintCount={paints.length}
        isFocused={isFocused}
        isMarked={isMarked}
      />
    ));
});

import { minBy } from 'es-toolkit';

import { type Cluster, getDotRadiusPt } from './colorMap';
import { getDistance, type Point } from './geometry';

/**
 * The visible square of the map. View coordinates run from -1 to 1 across it, so they equal disc
 * coordinates at zoom 1. Functions marked as worklets also run on the UI thread.
 */
export interface MapViewport {
  centerX: number;
  centerY: number;
  zoom: number;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 32;
export const ZOOM_STEP = 2;
export const FULL_VIEWPORT: MapViewport = { centerX: 0, centerY: 0, zoom: MIN_ZOOM };
/** Keeps some surroundings visible when the fitted paints are nearly identical. */
const MAX_FIT_ZOOM = 8;
const FIT_FRACTION = 0.8;
const TAP_RADIUS_PT = 22;

/** Keeps the view inside the bounding square of the disc. */
function clampViewport({ centerX, centerY, zoom }: MapViewport): MapViewport {
  'worklet';
  const maxOffset = 1 - 1 / zoom;
  return {
    centerX: Math.min(maxOffset, Math.max(-maxOffset, centerX)),
    centerY: Math.min(maxOffset, Math.max(-maxOffset, centerY)),
    zoom,
  };
}

export function convertViewToDisc(
  { centerX, centerY, zoom }: MapViewport,
  viewPoint: Point,
): Point {
  'worklet';
  return { x: centerX + viewPoint.x / zoom, y: centerY + viewPoint.y / zoom };
}

export function convertDiscToView(
  { centerX, centerY, zoom }: MapViewport,
  discPoint: Point,
): Point {
  return { x: (discPoint.x - centerX) * zoom, y: (discPoint.y - centerY) * zoom };
}

/** Moves the content by offset, in view coordinates. */
export function panViewport(viewport: MapViewport, offset: Point): MapViewport {
  'worklet';
  const center = convertViewToDisc(viewport, { x: -offset.x, y: -offset.y });
  return clampViewport({ centerX: center.x, centerY: center.y, zoom: viewport.zoom });
}

/** Multiplies the zoom by factor and keeps the content under focalPoint, in view coordinates. */
export function zoomViewport(
  viewport: MapViewport,
  factor: number,
  focalPoint: Point,
): MapViewport {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, viewport.zoom * factor));
  const anchor = convertViewToDisc(viewport, focalPoint);
  return panViewport({ centerX: anchor.x, centerY: anchor.y, zoom }, focalPoint);
}

export function fitViewport(positions: readonly Point[]): MapViewport {
  if (positions.length === 0) return FULL_VIEWPORT;
  const xValues = positions.map(position => position.x);
  const yValues = positions.map(position => position.y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const zoom = (2 * FIT_FRACTION) / Math.max(right - left, bottom - top);
  return clampViewport({
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
    zoom: Math.min(MAX_FIT_ZOOM, Math.max(MIN_ZOOM, zoom)),
  });
}

/** Returns the last drawn dot that covers discPoint, or else the nearest within TAP_RADIUS_PT. */
export function findTappedCluster(
  clusters: readonly Cluster[],
  discPoint: Point,
  discRadiusPt: number,
): Cluster | undefined {
  const getDistancePt = (cluster: Cluster): number =>
    getDistance(cluster.position, discPoint) * discRadiusPt;
  const nearbyClusters = clusters.filter(cluster => getDistancePt(cluster) <= TAP_RADIUS_PT);
  return (
    nearbyClusters.findLast(
      cluster => getDistancePt(cluster) <= getDotRadiusPt(cluster.paints.length),
    ) ?? minBy(nearbyClusters, getDistancePt)
  );
}

import type { ColoredPaint } from './coloredPaint';
import type { Point } from './geometry';
import { createPointGrid } from './pointGrid';
import type { Lab } from '../catalog/paint';

/** Paints drawn as one dot, at the position of the first. */
export interface Cluster {
  position: Point;
  paints: [ColoredPaint, ...ColoredPaint[]];
}

export interface StackedCluster extends Cluster {
  isMarked: boolean;
  isFocused: boolean;
}

const MAX_CHROMA = 100;
const MERGE_DISTANCE_PT = 4;
const SINGLE_DOT_RADIUS_PT = 7;
const RADIUS_PER_DIGIT_PT = 2;
/** The radius of a merged dot plus half the height of a digit. */
const LABEL_CLEARANCE_PT = 13;

/** Places a color on the unit disc: hue runs counterclockwise from the right. */
export function getMapPosition(lab: Lab): Point {
  const divisor = Math.max(MAX_CHROMA, Math.hypot(lab[1], lab[2]));
  return { x: lab[1] / divisor, y: -lab[2] / divisor };
}

/**
 * Merges each paint into a dot that is closer than MERGE_DISTANCE_PT, so earlier paints keep their
 * own position. Merging is not transitive: a chain of neighbors would merge the whole center.
 */
export function clusterPaints(paints: readonly ColoredPaint[], discRadiusPt: number): Cluster[] {
  const mergeDistance = MERGE_DISTANCE_PT / discRadiusPt;
  const clusters: Cluster[] = [];
  const grid = createPointGrid<Cluster>(mergeDistance);
  paints.forEach(paint => {
    const position = getMapPosition(paint.lab);
    const neighbor = grid.findNeighbor(position);
    if (neighbor) {
      neighbor.paints.push(paint);
    } else {
      const cluster: Cluster = { position, paints: [paint] };
      clusters.push(cluster);
      grid.addItem(cluster);
    }
  });
  return clusters;
}

/** Returns clusters in drawing order: focusPaint on top, then marked dots, then larger ones. */
export function stackClusters(
  clusters: readonly Cluster[],
  markedIds: ReadonlySet<string>,
  focusPaint?: ColoredPaint,
): StackedCluster[] {
  return clusters
    .map(({ position, paints }) => ({
      position,
      paints,
      isMarked: paints.some(paint => markedIds.has(paint.id)),
      isFocused: paints[0] === focusPaint,
    }))
    .sort(
      (first, second) =>
        Number(first.isFocused) - Number(second.isFocused) ||
        Number(first.isMarked) - Number(second.isMarked) ||
        first.paints.length - second.paints.length,
    );
}

/** Returns the merged dots whose count is not overlapped by a dot later in stackedClusters. */
export function findLabelledClusters(
  stackedClusters: readonly Cluster[],
  discRadiusPt: number,
): ReadonlySet<Cluster> {
  const labelledClusters = new Set<Cluster>();
  const upperClusters = createPointGrid<Cluster>(LABEL_CLEARANCE_PT / discRadiusPt);
  for (const cluster of [...stackedClusters].reverse()) {
    if (cluster.paints.length > 1 && !upperClusters.findNeighbor(cluster.position)) {
      labelledClusters.add(cluster);
    }
    upperClusters.addItem(cluster);
  }
  return labelledClusters;
}

/** A merged dot grows to fit the digits of paintCount. */
export function getDotRadiusPt(paintCount: number): number {
  const digitCount = paintCount > 1 ? String(paintCount).length : 0;
  return SINGLE_DOT_RADIUS_PT + digitCount * RADIUS_PER_DIGIT_PT;
}

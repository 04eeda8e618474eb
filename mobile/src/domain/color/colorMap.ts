import type { ColoredPaint } from './coloredPaint';
import { getDistance, type Point } from './geometry';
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
/** Exceeds the number of grid cells across the disc at any zoom. */
const GRID_ROW_STRIDE = 10_007;
const NEIGHBOR_CELL_OFFSETS = [0, -1, 1].flatMap(row =>
  [0, -1, 1].map(column => row * GRID_ROW_STRIDE + column),
);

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
  const clustersByCell = new Map<number, Cluster[]>();

  function findNeighbor(position: Point, cell: number): Cluster | undefined {
    for (const offset of NEIGHBOR_CELL_OFFSETS) {
      const cellClusters = clustersByCell.get(cell + offset);
      if (!cellClusters) continue;
      for (const cluster of cellClusters) {
        if (getDistance(cluster.position, position) < mergeDistance) return cluster;
      }
    }
    return undefined;
  }

  for (const paint of paints) {
    const position = getMapPosition(paint.lab);
    const cell =
      Math.floor(position.y / mergeDistance) * GRID_ROW_STRIDE +
      Math.floor(position.x / mergeDistance);
    const neighbor = findNeighbor(position, cell);
    if (neighbor) {
      neighbor.paints.push(paint);
    } else {
      const cluster: Cluster = { position, paints: [paint] };
      clusters.push(cluster);
      const cellClusters = clustersByCell.get(cell);
      if (cellClusters) cellClusters.push(cluster);
      else clustersByCell.set(cell, [cluster]);
    }
  }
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

/** A merged dot grows to fit the digits of paintCount. */
export function getDotRadiusPt(paintCount: number): number {
  const digitCount = paintCount > 1 ? String(paintCount).length : 0;
  return SINGLE_DOT_RADIUS_PT + digitCount * RADIUS_PER_DIGIT_PT;
}

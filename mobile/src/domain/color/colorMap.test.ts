import fc from 'fast-check';

import { hasColor } from './coloredPaint';
import { clusterPaints, findLabelledClusters, getMapPosition, stackClusters } from './colorMap';
import { getDistance } from './geometry';
import { buildPaint } from '../../../test/buildPaint';
import { paintsArbitrary } from '../../../test/colorArbitraries';
import { PROPERTY_TEST_OPTIONS } from '../../../test/propertyTestOptions';

const mapArbitrary = fc.record({
  paints: paintsArbitrary.map(paints => paints.filter(hasColor)),
  discRadiusPt: fc.integer({ min: 20, max: 2000 }),
});

/** At a disc radius of 100 pt, one unit of a* is 1 pt. */
function getClusterSizes(aValues, discRadiusPt = 100) {
  const paints = aValues.map(a => buildPaint({ id: `a${a}`, lab: [50, a, 0] }));
  return clusterPaints(paints, discRadiusPt).map(cluster => cluster.paints.length);
}

describe('getMapPosition', () => {
  it('uses hue as the angle and chroma as the radius', () => {
    expect(getMapPosition([50, 30, 40])).toEqual({ x: 0.3, y: -0.4 });
  });

  it('clamps chroma at 100 and keeps the hue', () => {
    expect(getMapPosition([50, 90, -120])).toEqual({ x: 0.6, y: 0.8 });
  });
});

describe('clusterPaints', () => {
  it('merges dots that are closer than 4 pt', () => {
    expect(getClusterSizes([-2, 1.9])).toEqual([2]);
  });

  it('separates dots that are exactly 4 pt apart', () => {
    expect(getClusterSizes([0, 4])).toEqual([1, 1]);
  });

  it('separates merged dots at a higher zoom', () => {
    expect(getClusterSizes([-2, 1.9], 200)).toEqual([1, 1]);
  });

  it('does not merge a chain of neighbors into one dot', () => {
    expect(getClusterSizes([0, 3, 6, 9])).toEqual([2, 2]);
  });

  it('keeps each paint exactly once', () => {
    fc.assert(
      fc.property(mapArbitrary, ({ paints, discRadiusPt }) => {
        const clusteredIds = clusterPaints(paints, discRadiusPt).flatMap(cluster =>
          cluster.paints.map(paint => paint.id),
        );
        expect(clusteredIds.sort()).toEqual(paints.map(paint => paint.id).sort());
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });

  it('leaves no two dots closer than 4 pt', () => {
    fc.assert(
      fc.property(mapArbitrary, ({ paints, discRadiusPt }) => {
        const positions = clusterPaints(paints, discRadiusPt).map(cluster => cluster.position);
        const overlappingPositions = positions.filter(position =>
          positions.some(
            other => other !== position && getDistance(position, other) * discRadiusPt < 4,
          ),
        );
        expect(overlappingPositions).toEqual([]);
      }),
      PROPERTY_TEST_OPTIONS,
    );
  });
});

describe('stackClusters', () => {
  it('draws merged dots, then marked dots, then the focused dot above single ones', () => {
    const [focused, marked, merged, single] = ['focused', 'marked', 'merged', 'single'].map(id =>
      buildPaint({ id }),
    );
    const clusters = [[focused], [marked], [merged, buildPaint()], [single]].map(paints => ({
      paints,
    }));

    const stackedClusters = stackClusters(clusters, new Set(['marked']), focused);

    expect(stackedClusters.map(({ paints }) => paints[0].id)).toEqual([
      'single',
      'merged',
      'marked',
      'focused',
    ]);
  });
});

describe('findLabelledClusters', () => {
  const [lower, upper] = [0, 0.08].map(x => ({
    position: { x, y: 0 },
    paints: [buildPaint(), buildPaint()],
  }));

  it('labels only the upper of two overlapping dots', () => {
    expect(findLabelledClusters([lower, upper], 100)).toEqual(new Set([upper]));
  });

  it('labels both dots once the zoom separates them', () => {
    expect(findLabelledClusters([lower, upper], 200)).toEqual(new Set([lower, upper]));
  });
});

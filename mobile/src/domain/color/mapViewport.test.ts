import {
  convertDiscToView,
  findTappedCluster,
  fitViewport,
  FULL_VIEWPORT,
  panViewport,
  zoomViewport,
} from './mapViewport';
import { buildPaint } from '../../../test/buildPaint';

const CENTER = { x: 0, y: 0 };

describe('zoomViewport', () => {
  it('keeps the content under the focal point', () => {
    const focalPoint = { x: 0.5, y: -0.25 };

    const viewport = zoomViewport(FULL_VIEWPORT, 4, focalPoint);

    expect(convertDiscToView(viewport, focalPoint)).toEqual(focalPoint);
  });

  it('stops at a zoom of 32', () => {
    expect(zoomViewport(FULL_VIEWPORT, 100, CENTER).zoom).toBe(32);
  });

  it('returns to the centered disc when zoomed out fully', () => {
    expect(zoomViewport({ centerX: 0.5, centerY: 0.5, zoom: 4 }, 0.1, CENTER)).toEqual(
      FULL_VIEWPORT,
    );
  });
});

describe('panViewport', () => {
  const viewport = { ...FULL_VIEWPORT, zoom: 4 };

  it('moves the content with the offset', () => {
    const offset = { x: 0.5, y: 1 };

    expect(convertDiscToView(panViewport(viewport, offset), CENTER)).toEqual(offset);
  });

  it('stops at the edge of the disc', () => {
    expect(panViewport(viewport, { x: -100, y: 0 }).centerX).toBe(0.75);
  });
});

describe('fitViewport', () => {
  it('centers the positions and fills 80% of the view', () => {
    expect(fitViewport([CENTER, { x: 0.2, y: 0.4 }])).toEqual({
      centerX: 0.1,
      centerY: 0.2,
      zoom: 4,
    });
  });

  it('limits the zoom for a single position', () => {
    expect(fitViewport([CENTER]).zoom).toBe(8);
  });
});

describe('findTappedCluster', () => {
  const clusters = [CENTER, { x: 0.1, y: 0 }].map(position => ({
    position,
    paints: [buildPaint()],
  }));

  it('returns the upper dot where two overlap', () => {
    expect(findTappedCluster(clusters, { x: 0.045, y: 0 }, 100)).toBe(clusters[1]);
  });

  it('returns the nearest dot for a tap beside them', () => {
    expect(findTappedCluster(clusters, { x: 0.04, y: 0.1 }, 100)).toBe(clusters[0]);
  });

  it('returns undefined beyond 22 pt', () => {
    expect(findTappedCluster(clusters, { x: 0.33, y: 0 }, 100)).toBeUndefined();
  });
});

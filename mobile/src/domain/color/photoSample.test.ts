import { averagePixels, getSampleRegion } from './photoSample';

const IMAGE_SIZE = { width: 1600, height: 1200 };

it('centers the region on the position', () => {
  expect(getSampleRegion(IMAGE_SIZE, { x: 0.5, y: 0.5 })).toEqual({
    x: 788,
    y: 588,
    width: 24,
    height: 24,
  });
});

it('keeps the region inside the image at a corner', () => {
  expect(getSampleRegion(IMAGE_SIZE, { x: 1, y: 0 })).toMatchObject({ x: 1576, y: 0 });
});

it('shrinks the region to fit a narrow image', () => {
  expect(getSampleRegion({ width: 1600, height: 2 }, { x: 0, y: 1 })).toEqual({
    x: 0,
    y: 0,
    width: 2,
    height: 2,
  });
});

it('returns the color of a uniform area', () => {
  expect(averagePixels(Uint8Array.of(163, 143, 92, 255, 163, 143, 92, 255))).toBe('#A38F5C');
});

it('averages black and white in linear light', () => {
  expect(averagePixels(Uint8Array.of(0, 0, 0, 255, 255, 255, 255, 255))).toBe('#BCBCBC');
});

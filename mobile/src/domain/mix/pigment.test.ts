import { createPigment, mixPigments } from './pigment';
import { convertLabToHex } from '../color/convertColor';

function mixHexes(...portions) {
  return mixPigments(portions.map(([hex, parts]) => ({ pigment: createPigment(hex), parts })));
}

it('mixes yellow and blue to green', () => {
  const [, a] = mixHexes(['#F2D21B', 1], ['#1E4F9E', 1]);

  expect(a).toBeLessThan(-15);
});

it('treats 2 parts as 1 part added twice', () => {
  const expectedLab = mixHexes(['#F5F5F5', 1], ['#F5F5F5', 1], ['#C62828', 1]).map(value =>
    expect.closeTo(value),
  );

  expect(mixHexes(['#F5F5F5', 2], ['#C62828', 1])).toEqual(expectedLab);
});

it.each(['#000000', '#323232'])('mixes equal parts of white and the black %s to dark grey', hex => {
  const [lightness] = mixHexes(['#FFFFFF', 1], [hex, 1]);

  expect(lightness).toBeCloseTo(35, -1);
});

it.each(['#0C0C0C', '#F9D200'])('returns %s for a mix of that color with itself', hex => {
  expect(convertLabToHex(mixHexes([hex, 1], [hex, 2]))).toBe(hex);
});

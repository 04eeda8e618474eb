import { oklch } from 'culori';

import { shiftLightness } from './shiftLightness';

describe('shiftLightness', () => {
  it('adds offset to the OKLCH lightness', () => {
    const difference = oklch(shiftLightness('#8A7F5C', 0.12)).l - oklch('#8A7F5C').l;

    expect(difference).toBeCloseTo(0.12);
  });

  it('clamps the result to the sRGB gamut', () => {
    expect(shiftLightness('#FFFFFF', 0.12)).toBe('#ffffff');
  });
});

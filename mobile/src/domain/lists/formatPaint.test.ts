import { formatShareText } from './formatPaint';
import { buildPaint, buildType } from '../../../test/buildPaint';

describe('formatShareText', () => {
  it('writes brand, code and name on one line for each paint', () => {
    const paints = [buildPaint(), buildPaint({ code: 'X-7', name: 'Red' })];

    expect(formatShareText(paints)).toBe('Tamiya – XF-1 – Flat black\nTamiya – X-7 – Red');
  });

  it('marks an airbrush paint that has no code', () => {
    const type = buildType({ id: 'air', brandId: 'tamiya', name: 'Air' });

    expect(formatShareText([buildPaint({ code: null, type })])).toBe('Tamiya – Flat black (Air)');
  });

  it('omits an absent code', () => {
    expect(formatShareText([buildPaint({ code: null })])).toBe('Tamiya – Flat black');
  });
});

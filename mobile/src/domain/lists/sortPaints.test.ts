import { sortPaints } from './sortPaints';
import { buildBrand, buildPaint } from '../../../test/buildPaint';

describe('sortPaints', () => {
  it('orders the codes of one brand numerically', () => {
    const paints = ['XF-10', 'X-7', 'XF-2'].map(code => buildPaint({ code }));

    expect(sortPaints(paints, 'brand', 'en').map(paint => paint.code)).toEqual([
      'X-7',
      'XF-2',
      'XF-10',
    ]);
  });

  it('orders by brand name before code', () => {
    const paints = [
      buildPaint({ brand: buildBrand({ name: 'Vallejo' }), code: '1' }),
      buildPaint({ brand: buildBrand({ name: 'Humbrol' }), code: '2' }),
    ];

    expect(sortPaints(paints, 'brand', 'en').map(paint => paint.code)).toEqual(['2', '1']);
  });

  it('ignores case and accents in names', () => {
    const paints = ['Zinc', 'Émeraude', 'amber'].map(name => buildPaint({ name }));

    expect(sortPaints(paints, 'name', 'en').map(paint => paint.name)).toEqual([
      'amber',
      'Émeraude',
      'Zinc',
    ]);
  });

  it('orders by hue, then greys, then paints without a color', () => {
    const paints = [null, '#808080', '#0000FF', '#FF0000'].map(hex => buildPaint({ hex }));

    expect(sortPaints(paints, 'color', 'en').map(paint => paint.hex)).toEqual([
      '#FF0000',
      '#0000FF',
      '#808080',
      null,
    ]);
  });

  it('orders greys from light to dark', () => {
    const paints = ['#808080', '#000000', '#FFFFFF'].map(hex => buildPaint({ hex }));

    expect(sortPaints(paints, 'color', 'en').map(paint => paint.hex)).toEqual([
      '#FFFFFF',
      '#808080',
      '#000000',
    ]);
  });
});

import { findPaintsByBarcode, parseBarcode } from './barcode';
import { buildCatalog } from '../../../test/buildCatalog';
import { buildPaint } from '../../../test/buildPaint';

describe('parseBarcode', () => {
  it.each([
    ['an EAN-13 with spaces', '8 429551 709507', '8429551709507'],
    ['an EAN-8', '96385074', '96385074'],
    ['a UPC-A', '036000291452', '0036000291452'],
    ['a wrong check digit', '8429551709508', null],
    ['a wrong length', '0000', null],
  ])('given %s', (_, text, expectedBarcode) => {
    expect(parseBarcode(text)).toBe(expectedBarcode);
  });
});

describe('findPaintsByBarcode', () => {
  const barcodes = ['96385074'];
  const catalog = buildCatalog([
    buildPaint({ id: 'black', barcodes }),
    buildPaint({ id: 'black-large', variantGroupId: 'black', barcodes }),
    buildPaint({ id: 'white', barcodes }),
  ]);
  const findPaintIds = paintIdByBarcode =>
    findPaintsByBarcode('96385074', { catalog, paintIdByBarcode, getPaint: catalog.getPaint }).map(
      paint => paint.id,
    );

  it('returns one paint for each variant group that has the barcode', () => {
    expect(findPaintIds({})).toEqual(['black', 'white']);
  });

  it('returns only the linked paint', () => {
    expect(findPaintIds({ '96385074': 'white' })).toEqual(['white']);
  });

  it('ignores a link to a deleted paint', () => {
    expect(findPaintIds({ '96385074': 'deleted' })).toEqual(['black', 'white']);
  });
});

import { formatCatalogFile, parseCatalogFile } from './catalogFiles';
import { buildCatalogData } from '../../../test/buildCatalog';
import { buildBrand, buildPaint } from '../../../test/buildPaint';
import { createCatalog } from '../../domain/catalog/catalog';

function formatPaints(paints) {
  return formatCatalogFile({ updatedAt: '2027-01-01T00:00:00Z', data: buildCatalogData(paints) });
}

describe('parseCatalogFile', () => {
  it('finds a paint of a later type', () => {
    const brand = buildBrand({ id: 'revell', popularityRank: 2 });
    const text = formatPaints([
      buildPaint(),
      buildPaint({ id: 'revell/rust', name: 'Rust', brand }),
    ]);

    const catalog = createCatalog(parseCatalogFile(text).data);

    expect(catalog.getPaint('revell/rust').name).toBe('Rust');
  });

  it.each(['Olive\nDrab', 'Olivgrün', '濃緑色'])('restores the name %j', name => {
    const text = formatPaints([buildPaint({ id: 'paint', name })]);

    const catalog = createCatalog(parseCatalogFile(text).data);

    expect(catalog.getPaint('paint').name).toBe(name);
  });

  it('throws for a file that is truncated at the end of a line', () => {
    const text = formatPaints([buildPaint()]);

    expect(() => parseCatalogFile(text.slice(0, text.lastIndexOf('\n')))).toThrow();
  });
});

import { range } from 'es-toolkit';

import { formatCatalogFile, parseCatalogFile } from './catalogFiles';
import { buildCatalogData } from '../../../test/buildCatalog';
import { buildPaint } from '../../../test/buildPaint';
import { createCatalog } from '../../domain/catalog/catalog';

function formatPaints(paints) {
  return formatCatalogFile({ updatedAt: '2027-01-01T00:00:00Z', data: buildCatalogData(paints) });
}

describe('parseCatalogFile', () => {
  it('finds a paint in a later block', () => {
    const paints = range(1200).map(index =>
      buildPaint({ id: `paint-${index}`, name: `Paint ${index}`, sortIndex: index }),
    );

    const catalog = createCatalog(parseCatalogFile(formatPaints(paints)).data);

    expect(catalog.getPaint('paint-1100').name).toBe('Paint 1100');
  });

  it.each(['Olive\nDrab', 'Olivgrün', '濃緑色'])('restores the name %j', name => {
    const text = formatPaints([buildPaint({ id: 'paint', name })]);

    const catalog = createCatalog(parseCatalogFile(text).data);

    expect(catalog.getPaint('paint').name).toBe(name);
  });

  it('returns null for a file that is truncated at the end of a block', () => {
    const text = formatPaints([buildPaint()]);

    expect(parseCatalogFile(text.slice(0, text.lastIndexOf('\n')))).toBeNull();
  });
});

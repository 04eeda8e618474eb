import { sortBy } from 'es-toolkit';
import { useState } from 'react';

import { CATALOG_SECTIONS, type CatalogSection, type PaintType } from '../../domain/catalog/paint';
import { getTypesInSection, selectMainTypes } from '../../domain/catalog/sections';
import { useCatalog } from '../../hooks/catalog/useCatalog';

interface TypeSections {
  /** data holds only the main types until the section is expanded. */
  sections: { name: CatalogSection; data: readonly PaintType[]; typeCount: number }[];
  expandSection: (name: CatalogSection) => void;
}

export function useTypeSections(brandId: string, firstSection?: CatalogSection): TypeSections {
  const catalog = useCatalog();
  const [expandedNames, setExpandedNames] = useState<CatalogSection[]>([]);
  const sections = CATALOG_SECTIONS.flatMap(name => {
    const types = getTypesInSection(catalog, brandId, name);
    const data = expandedNames.includes(name) ? types : selectMainTypes(types);
    return types.length === 0 ? [] : { name, data, typeCount: types.length };
  });
  return {
    sections: sortBy(sections, [({ name }) => name !== firstSection]),
    expandSection: name => setExpandedNames([...expandedNames, name]),
  };
}

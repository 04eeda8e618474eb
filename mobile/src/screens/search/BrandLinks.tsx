import { sumBy } from 'es-toolkit';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '../../components/joinMetadata';
import { IconTile, ListRow, RowGroup } from '../../components/primitives';
import type { Brand } from '../../domain/catalog/paint';
import { getTypesInSection } from '../../domain/catalog/sections';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useAppNavigation } from '../../routes/appRoutes';

function BrandLink({ brand }: { brand: Brand }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const section = catalog.getSectionOfType(catalog.getTypesOfBrand(brand.id)[0]!.id)!;
  const count = sumBy(getTypesInSection(catalog, brand.id, section), type =>
    catalog.getGroupCountOfType(type.id),
  );
  return (
    <ListRow
      label={brand.name}
      description={joinMetadata([t('catalog.search.brand'), t('common.paintCount', { count })])}
      leading={<IconTile icon={SwatchBook} tone="accent" />}
      onPress={() => navigation.navigate('Brand', { brandId: brand.id, section })}
    />
  );
}

export function BrandLinks({ brands }: { brands: readonly Brand[] }): ReactNode {
  return (
    <RowGroup>
      {brands.map(brand => (
        <BrandLink key={brand.id} brand={brand} />
      ))}
    </RowGroup>
  );
}

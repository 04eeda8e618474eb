import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandFilterSheet } from './BrandFilterSheet';
import type { SimilarityTab } from './useMatchSections';
import { Chip, ChipRow } from '../../../components/primitives';
import type { SimilarityFilters } from '../../../domain/color/similarPaints';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useSimilarityFilters } from '../../../store/viewStores';

type FilterFlag = Exclude<keyof SimilarityFilters, 'brandIds'>;

const FLAGS_IMPLIED_BY_COMPARABLE = ['isSameCategory', 'isModelPaintsOnly'] as const;

function getVisibleFlags(filters: SimilarityFilters, tab: SimilarityTab): FilterFlag[] {
  if (tab === 'standards') return ['isStashOnly', ...FLAGS_IMPLIED_BY_COMPARABLE];
  const otherFlags = FLAGS_IMPLIED_BY_COMPARABLE.filter(
    flag => filters[flag] || !filters.isComparableOnly,
  );
  return ['isComparableOnly', 'isStashOnly', ...otherFlags];
}

export function SimilarityFilterChips({ tab }: { tab: SimilarityTab }): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [filters, updateFilters] = useSimilarityFilters();
  const [isChoosingBrands, setIsChoosingBrands] = useState(false);
  const brandCount = filters.brandIds.length;

  function formatBrands(): string {
    if (brandCount === 0) return t('color.similar.brands');
    const [firstBrand] = filters.brandIds.map(brandId => catalog.getBrand(brandId));
    return brandCount === 1 && firstBrand
      ? firstBrand.name
      : t('color.similar.brandCount', { count: brandCount });
  }

  return (
    <>
      <ChipRow isWrapping isPadded>
        {getVisibleFlags(filters, tab).map(flag => (
          <Chip
            key={flag}
            label={t(`color.similar.${flag}`)}
            isSelected={filters[flag]}
            onPress={() => updateFilters({ [flag]: !filters[flag] })}
          />
        ))}
        <Chip
          role="button"
          label={formatBrands()}
          isSelected={brandCount > 0}
          onPress={() => setIsChoosingBrands(true)}
        />
      </ChipRow>
      {isChoosingBrands && (
        <BrandFilterSheet
          brandIds={filters.brandIds}
          onChange={brandIds => updateFilters({ brandIds })}
          onClose={() => setIsChoosingBrands(false)}
        />
      )}
    </>
  );
}

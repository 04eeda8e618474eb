import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandFilterSheet } from './BrandFilterSheet';
import { Chip, ChipRow } from '../../../components/primitives';
import { useSimilarityFilters } from '../../../store/viewStores';

const FILTER_FLAGS = ['isStashOnly', 'isSameCategory', 'isModelPaintsOnly'] as const;

export function SimilarityFilterChips(): ReactNode {
  const { t } = useTranslation();
  const [filters, updateFilters] = useSimilarityFilters();
  const [isChoosingBrands, setIsChoosingBrands] = useState(false);
  const brandCount = filters.brandIds.length;
  return (
    <>
      <ChipRow>
        {FILTER_FLAGS.map(flag => (
          <Chip
            key={flag}
            label={t(`color.similar.${flag}`)}
            isSelected={filters[flag]}
            onPress={() => updateFilters({ [flag]: !filters[flag] })}
          />
        ))}
        <Chip
          role="button"
          label={
            brandCount === 0
              ? t('color.similar.brands')
              : t('color.similar.brandCount', { count: brandCount })
          }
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

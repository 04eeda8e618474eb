import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModelFilterProps } from './ModelFilterFields';
import { useShopOptions } from './useShopOptions';
import { Chip, ChipRow } from '../../../components/primitives';
import { isWishlistKit, MODEL_STATUSES } from '../../../domain/inventory/model';
import type { ModelFilter } from '../../../domain/models/modelSearch';
import { useModels } from '../../../hooks/models/useModels';

function ShopChip({ filter, onChange }: ModelFilterProps): ReactNode {
  const { t } = useTranslation();
  const option = useShopOptions().find(({ value }) => value === filter.shopId);
  return (
    <Chip
      isSelected
      icon={X}
      label={option?.label ?? t('models.fields.shop')}
      onPress={() => onChange({ ...filter, shopId: null })}
    />
  );
}

/** Each chip replaces the status criteria; the filter sheet combines them. */
export function QuickFilters({ filter, onChange }: ModelFilterProps): ReactNode {
  const { t } = useTranslation();
  const hasWishlist = useModels().some(isWishlistKit);
  const { isWishlistOnly = false } = filter;

  function replaceCriteria(criteria: Partial<ModelFilter>): void {
    onChange({ ...filter, statuses: [], isReadyOnly: false, isWishlistOnly: false, ...criteria });
  }

  return (
    // The key scrolls the row back to its start, where the shop's chip is.
    <ChipRow key={filter.shopId}>
      {filter.shopId !== null && <ShopChip filter={filter} onChange={onChange} />}
      <Chip
        label={t('models.filter.all')}
        isSelected={filter.statuses.length === 0 && !filter.isReadyOnly && !isWishlistOnly}
        onPress={() => replaceCriteria({})}
      />
      {MODEL_STATUSES.filter(status => status !== 'disposed').map(status => (
        <Chip
          key={status}
          label={t(`models.status.${status}`)}
          isSelected={filter.statuses.includes(status)}
          onPress={() => replaceCriteria({ statuses: [status] })}
        />
      ))}
      <Chip
        label={t('models.filter.readyToPaint')}
        isSelected={filter.isReadyOnly}
        onPress={() => replaceCriteria({ isReadyOnly: true })}
      />
      {(hasWishlist || isWishlistOnly) && (
        <Chip
          label={t('models.status.wishlist')}
          isSelected={isWishlistOnly}
          onPress={() => replaceCriteria({ isWishlistOnly: true })}
        />
      )}
    </ChipRow>
  );
}

import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShopOptions } from './useShopOptions';
import { ChipField } from '../../../components/form/ChipField';
import { Chip, ChoiceChips } from '../../../components/primitives';
import { MODEL_STATUSES } from '../../../domain/inventory/model';
import type { ModelFilter } from '../../../domain/models/modelSearch';

export interface ModelFilterProps {
  filter: ModelFilter;
  onChange: (filter: ModelFilter) => void;
}

/** The status and shop criteria of a search. */
export function ModelFilterFields({ filter, onChange }: ModelFilterProps): ReactNode {
  const { t } = useTranslation();
  const shopOptions = useShopOptions();

  return (
    <>
      <ChipField label={t('models.fields.status')}>
        {MODEL_STATUSES.map(status => (
          <Chip
            key={status}
            label={t(`models.status.${status}`)}
            isSelected={filter.statuses.includes(status)}
            onPress={() => onChange({ ...filter, statuses: xor(filter.statuses, [status]) })}
          />
        ))}
        <Chip
          label={t('models.filter.readyToPaint')}
          isSelected={filter.isReadyOnly}
          onPress={() => onChange({ ...filter, isReadyOnly: !filter.isReadyOnly })}
        />
        <Chip
          label={t('models.status.wishlist')}
          isSelected={filter.isWishlistOnly === true}
          onPress={() => onChange({ ...filter, isWishlistOnly: !filter.isWishlistOnly })}
        />
      </ChipField>
      {(shopOptions.length > 0 || filter.shopId !== null) && (
        <ChipField label={t('models.fields.shop')}>
          <ChoiceChips
            options={[{ value: null, label: t('models.filter.anyShop') }, ...shopOptions]}
            value={filter.shopId}
            onChange={shopId => onChange({ ...filter, shopId })}
          />
        </ChipField>
      )}
    </>
  );
}

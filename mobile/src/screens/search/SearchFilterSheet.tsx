import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipField } from '../../components/form/ChipField';
import { Button, Chip, ChoiceChips, RowGroup, Sheet, SwitchRow } from '../../components/primitives';
import { BINDERS } from '../../domain/catalog/paint';
import {
  EMPTY_SEARCH_FILTER,
  FINISH_KEYS,
  type SearchFilter,
} from '../../domain/search/searchFilter';
import { useAttributeLabel } from '../../hooks/catalog/useAttributeLabel';

interface SearchFilterSheetProps {
  isVisible: boolean;
  filter: SearchFilter;
  onChange: (filter: SearchFilter) => void;
  onClose: () => void;
}

const OWNERSHIP_FILTERS = ['all', 'owned', 'notOwned'] as const;

export function SearchFilterSheet({
  isVisible,
  filter,
  onChange,
  onClose,
}: SearchFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const getAttributeLabel = useAttributeLabel();
  const updateFilter = (changes: Partial<SearchFilter>): void =>
    onChange({ ...filter, ...changes });
  return (
    <Sheet
      isVisible={isVisible}
      title={t('catalog.filter.title')}
      action={{ label: t('common.reset'), onPress: () => onChange(EMPTY_SEARCH_FILTER) }}
      onClose={onClose}
    >
      <ChipField label={t('lists.stash')}>
        <ChoiceChips
          options={OWNERSHIP_FILTERS.map(value => ({ value, label: t(`catalog.filter.${value}`) }))}
          value={filter.ownership}
          onChange={ownership => updateFilter({ ownership })}
        />
      </ChipField>
      <ChipField label={t('catalog.filter.binder')}>
        {BINDERS.map(binder => (
          <Chip
            key={binder}
            label={getAttributeLabel(`binder.${binder}`)}
            isSelected={filter.binders.includes(binder)}
            onPress={() => updateFilter({ binders: xor(filter.binders, [binder]) })}
          />
        ))}
      </ChipField>
      <ChipField label={t('catalog.filter.finish')}>
        {FINISH_KEYS.map(key => (
          <Chip
            key={key}
            label={getAttributeLabel(key)}
            isSelected={filter.finishKeys.includes(key)}
            onPress={() => updateFilter({ finishKeys: xor(filter.finishKeys, [key]) })}
          />
        ))}
      </ChipField>
      <RowGroup>
        <SwitchRow
          label={t('catalog.filter.hideDiscontinued')}
          value={filter.isDiscontinuedHidden}
          onChange={isDiscontinuedHidden => updateFilter({ isDiscontinuedHidden })}
        />
      </RowGroup>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

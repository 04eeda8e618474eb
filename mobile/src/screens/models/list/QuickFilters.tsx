import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModelFilterProps } from './ModelFilterFields';
import { Chip, ChipRow } from '../../../components/primitives';
import { MODEL_STATUSES, type ModelStatus } from '../../../domain/inventory/model';

/** Each chip replaces the status criteria; the filter sheet combines them. */
export function QuickFilters({ filter, onChange }: ModelFilterProps): ReactNode {
  const { t } = useTranslation();

  function replaceCriteria(statuses: ModelStatus[], isReadyOnly = false): void {
    onChange({ ...filter, statuses, isReadyOnly });
  }

  return (
    <ChipRow>
      <Chip
        label={t('models.filter.all')}
        isSelected={filter.statuses.length === 0 && !filter.isReadyOnly}
        onPress={() => replaceCriteria([])}
      />
      {MODEL_STATUSES.filter(status => status !== 'disposed').map(status => (
        <Chip
          key={status}
          label={t(`models.status.${status}`)}
          isSelected={filter.statuses.includes(status)}
          onPress={() => replaceCriteria([status])}
        />
      ))}
      <Chip
        label={t('models.filter.readyToPaint')}
        isSelected={filter.isReadyOnly}
        onPress={() => replaceCriteria([], true)}
      />
    </ChipRow>
  );
}

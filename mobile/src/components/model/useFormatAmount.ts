import { useTranslation } from 'react-i18next';

import type { Mix, RequirementComponent } from '../../domain/inventory/paintRequirement';

/** The result gives "3 parts", "12.5%" or "A trace", for example. */
export function useFormatAmount(): (component: RequirementComponent, mix: Mix) => string {
  const { t } = useTranslation();
  return ({ parts, isTrace }, { mixUnit }) => {
    if (isTrace) return t('requiredPaints.trace');
    return mixUnit === 'percent'
      ? t('requiredPaints.percent', { value: parts })
      : t('color.mix.parts', { count: parts });
  };
}

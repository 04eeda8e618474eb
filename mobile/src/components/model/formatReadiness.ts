import type { TFunction } from 'i18next';

import type { Readiness } from '../../domain/models/readiness';

export function formatReadiness(
  { missingComponents, substituteCount }: Readiness,
  t: TFunction,
): string {
  if (missingComponents.length > 0) {
    return t('requiredPaints.missingCount', { count: missingComponents.length });
  }
  return substituteCount > 0
    ? t('requiredPaints.readyWithSubstitutes', { count: substituteCount })
    : t('requiredPaints.allOwned');
}

import type { TFunction } from 'i18next';

import { joinMetadata } from '../../../components/joinMetadata';
import { formatKit } from '../../../components/model/formatKit';
import { getFinishDate, type Model } from '../../../domain/inventory/model';
import { countBuildDays } from '../../../domain/models/countBuildDays';

/** For example "Tamiya 61033 · 1/48 · Finished in 41 days". */
export function formatBuildFacts(model: Model, t: TFunction): string {
  const dayCount = countBuildDays(model.startDate, getFinishDate(model));
  return joinMetadata([
    formatKit(model),
    dayCount !== null && t('shareBuild.duration', { count: dayCount }),
  ]);
}

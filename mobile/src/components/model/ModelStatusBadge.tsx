import type { ReactNode } from 'react';

import type { ModelStatus } from '../../domain/inventory/model';
import { useTranslation } from '../../i18n/TranslationProvider';
import { Badge, type Tone } from '../primitives';

const TONE_BY_STATUS: Record<ModelStatus, Tone> = {
  planned: 'neutral',
  building: 'accent',
  finished: 'success',
  disposed: 'neutral',
};

export function ModelStatusBadge({ status }: { status: ModelStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`models.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModelStatus } from '../../domain/inventory/model';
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

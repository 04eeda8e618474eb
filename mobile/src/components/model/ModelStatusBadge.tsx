import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isWishlistKit, type Model, type ModelStatus } from '../../domain/inventory/model';
import { Badge, type Tone } from '../primitives';

const TONE_BY_STATUS: Record<ModelStatus, Tone> = {
  planned: 'neutral',
  building: 'accent',
  finished: 'success',
  disposed: 'neutral',
};

export function ModelStatusBadge({
  model,
}: {
  model: Pick<Model, 'status' | 'isOnWishlist'>;
}): ReactNode {
  const { t } = useTranslation();
  const { status } = model;
  if (isWishlistKit(model)) return <Badge icon={Heart} label={t('models.status.wishlist')} />;
  return <Badge label={t(`models.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatReadiness } from './formatReadiness';
import type { PaintRequirement } from '../../domain/inventory/paintRequirement';
import { getMissingPaints, getReadiness } from '../../domain/models/readiness';
import type { StashIndex } from '../../domain/models/stashIndex';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { InlineMessage } from '../primitives';

interface MissingPaintsBannerProps {
  requirements: readonly PaintRequirement[];
  stash: StashIndex;
}

export function MissingPaintsBanner({ requirements, stash }: MissingPaintsBannerProps): ReactNode {
  const { t } = useTranslation();
  const dispatchEdit = useDispatchEdit();
  const readiness = getReadiness(requirements, stash);
  const totalCount = readiness.components.length;
  const missingCount = readiness.missingComponents.length;
  const counts = { ownedCount: totalCount - missingCount, totalCount };
  const missingPaints = getMissingPaints(readiness);
  const paintIds = missingPaints.filter(paint => !stash.isOnToBuy(paint)).map(paint => paint.id);
  const isRestOnToBuy = paintIds.length === 0 && missingPaints.length === missingCount;

  function addMissingToBuy(): void {
    void dispatchEdit(
      { type: 'setPaintsToBuy', paintIds, toBuy: true },
      { undoMessage: t('catalog.selection.markedToBuy', { count: paintIds.length }) },
    );
  }

  if (totalCount === 0) return null;
  if (missingCount === 0) {
    return (
      <InlineMessage tone="success" icon={CircleCheck} title={formatReadiness(readiness, t)} />
    );
  }
  return (
    <InlineMessage
      title={formatReadiness(readiness, t)}
      message={t(
        isRestOnToBuy ? 'requiredPaints.ownedShareAllListed' : 'requiredPaints.ownedShare',
        counts,
      )}
      action={
        paintIds.length > 0
          ? { label: t('requiredPaints.addToBuy'), onPress: addMissingToBuy }
          : undefined
      }
    />
  );
}

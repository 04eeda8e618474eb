import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnSetButton } from '../../components/paintSet/OwnSetButton';
import { ActionBar, Button, useIsLargeText } from '../../components/primitives';
import type { PaintSet } from '../../domain/catalog/paintSet';
import { planToBuyEdits } from '../../domain/ownership/ownershipEdits';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useOwnership } from '../../hooks/inventory/useOwnership';
import { usePaintsOfSet } from '../../hooks/paintSets/usePaintsOfSet';

export function PaintSetActionBar({ paintSet }: { paintSet: PaintSet }): ReactNode {
  const { t } = useTranslation();
  const dispatchEdit = useDispatchEdit();
  const ownership = useOwnership();
  const paints = usePaintsOfSet(paintSet);
  const isRow = !useIsLargeText();
  const flex = isRow ? 1 : undefined;
  const unlistedPaints = paints.filter(
    paint => !ownership.isOwned(paint) && !ownership.isOnToBuy(paint),
  );

  function addMissingToBuy(): void {
    void dispatchEdit(planToBuyEdits(ownership, unlistedPaints, true), {
      undoMessage: t('catalog.selection.markedToBuy', { count: unlistedPaints.length }),
    });
  }

  return (
    <ActionBar isRow={isRow}>
      <Button
        label={t('paintSets.missingToBuy')}
        variant="secondary"
        isDisabled={unlistedPaints.length === 0}
        flex={flex}
        onPress={addMissingToBuy}
      />
      <OwnSetButton paintSet={paintSet} flex={flex} />
    </ActionBar>
  );
}

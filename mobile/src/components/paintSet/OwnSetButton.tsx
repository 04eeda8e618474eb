import { sumBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaintSet } from '../../domain/catalog/paintSet';
import { planMoveEdits } from '../../domain/ownership/locations';
import { planPurchaseEdits } from '../../domain/ownership/ownershipEdits';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useOwnership } from '../../hooks/inventory/useOwnership';
import { usePaintsOfSet } from '../../hooks/paintSets/usePaintsOfSet';
import { useAdapters } from '../../store/services';
import { Button } from '../primitives';

interface OwnSetButtonProps {
  paintSet: PaintSet;
  /** Where the pots go. */
  location?: string | null;
  flex?: number;
}

/** Adds one pot of each paint. It is then disabled until Undo, so a double tap adds one box. */
export function OwnSetButton({ paintSet, location, flex }: OwnSetButtonProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const dispatchEdit = useDispatchEdit();
  const ownership = useOwnership();
  const paints = usePaintsOfSet(paintSet);
  const [potCountAtPress, setPotCountAtPress] = useState<number | null>(null);
  const potCount = sumBy(paints, paint => ownership.getGroupState(paint).quantity);
  const isAdded = potCountAtPress !== null && potCount >= potCountAtPress + paints.length;

  function addPots(): void {
    haptics.playLightImpact();
    setPotCountAtPress(potCount);
    const variants = paints.map(paint => ownership.getVariantStates(paint)[0]!);
    const moveEdits = location ? planMoveEdits(variants, location) : [];
    void dispatchEdit([...planPurchaseEdits(ownership, paints), ...moveEdits], {
      undoMessage: t('paintSets.addedMessage'),
    });
  }

  return (
    <Button
      label={t(isAdded ? 'paintSets.added' : 'paintSets.own')}
      isDisabled={isAdded}
      flex={flex}
      onPress={addPots}
    />
  );
}

import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Stepper } from './Stepper';
import type { Paint } from '../../domain/catalog/paint';
import { getPaintName } from '../../domain/catalog/paintNames';
import { planDecrementEdits, planIncrementEdits } from '../../domain/ownership/ownershipEdits';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useOwnership } from '../../hooks/inventory/useOwnership';
import { useLanguage } from '../../hooks/localization/useLanguage';
import { joinMetadata } from '../joinMetadata';

/** The variants of a paint that have one volume. */
export interface PotSize {
  label: string;
  paintIds: readonly string[];
}

interface QuantityStepperProps {
  paint: Paint;
  /** Without it, the stepper counts the pots of all sizes. */
  size?: PotSize;
  /** Whether a decrease can remove the paint's last pot. */
  canEmptyStock?: boolean;
}

export function QuantityStepper({ paint, size, canEmptyStock }: QuantityStepperProps): ReactNode {
  const language = useLanguage();
  const dispatchEdit = useDispatchEdit();
  const ownership = useOwnership();
  const variants = ownership
    .getVariantStates(paint)
    .filter(({ paintId }) => !size || size.paintIds.includes(paintId));
  const quantity = sumBy(variants, variant => (variant.owned ? variant.quantity : 0));
  const hasOtherSizes = ownership.getGroupState(paint).quantity > quantity;
  return (
    <Stepper
      name={joinMetadata([getPaintName(paint, language), size?.label])}
      quantity={quantity}
      minQuantity={canEmptyStock || hasOtherSizes ? 0 : 1}
      onChange={newQuantity =>
        dispatchEdit(
          newQuantity > quantity ? planIncrementEdits(variants) : planDecrementEdits(variants),
        )
      }
    />
  );
}

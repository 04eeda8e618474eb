import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequirementSheet } from './RequirementSheet';
import type { Paint } from '../../domain/catalog/paint';
import { getComponentKey, type PaintRequirement } from '../../domain/inventory/paintRequirement';
import { formatPaintTitle } from '../../domain/lists/formatPaint';
import type { StashIndex } from '../../domain/models/stashIndex';
import { setSubstituteFromStep } from '../../domain/models/substituteChoice';
import { useLanguage } from '../../hooks/localization/useLanguage';

export interface RequirementListProps {
  /** Set when requirements are those of a stored model and not of a form. */
  modelId?: string;
  requirements: readonly PaintRequirement[];
  stash: StashIndex;
  /** undoMessage is set for a removal and for a change of substitute. */
  onChange: (requirements: PaintRequirement[], undoMessage?: string) => void;
}

export interface RequirementSelection {
  requirementId: string;
  componentIndex: number;
}

interface RequirementActionsProps extends RequirementListProps {
  selection: RequirementSelection;
  onClose: () => void;
}

/** Shows the sheet of the selected component, and applies its actions to requirements. */
export function RequirementActions({
  modelId,
  requirements,
  stash,
  selection,
  onChange,
  onClose,
}: RequirementActionsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const selected = requirements.find(({ id }) => id === selection.requirementId);
  const selectedComponent = selected?.components[selection.componentIndex];

  function submitChange(changedRequirements: PaintRequirement[], undoMessage?: string): void {
    onClose();
    onChange(changedRequirements, undoMessage);
  }

  function changeSubstitute(
    step: PaintRequirement,
    componentKey: string,
    paint: Paint | null,
  ): void {
    submitChange(
      setSubstituteFromStep(requirements, step, componentKey, paint, stash.getPaint),
      paint
        ? t('requiredPaints.using', { paint: formatPaintTitle(paint, language) })
        : t('requiredPaints.callOutRestored'),
    );
  }

  if (!selected || !selectedComponent) return null;
  return (
    <RequirementSheet
      modelId={modelId}
      requirement={selected}
      component={selectedComponent}
      stash={stash}
      onSubstituteChange={paint =>
        changeSubstitute(selected, getComponentKey(selectedComponent), paint)
      }
      onUsageChange={usage =>
        submitChange(requirements.map(other => (other === selected ? { ...other, usage } : other)))
      }
      onRemove={() =>
        submitChange(
          requirements.filter(other => other !== selected),
          t('requiredPaints.removed'),
        )
      }
      onClose={onClose}
    />
  );
}

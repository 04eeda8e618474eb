import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequirementRows } from './RequirementRows';
import { RequirementSheet } from './RequirementSheet';
import type { Paint } from '../../domain/catalog/paint';
import { getComponentKey, type PaintRequirement } from '../../domain/inventory/paintRequirement';
import { formatPaintTitle } from '../../domain/lists/formatPaint';
import type { StashIndex } from '../../domain/models/stashIndex';
import { setSubstitute } from '../../domain/models/substituteChoice';
import { useLanguage } from '../../hooks/localization/useLanguage';
import { RowGroup } from '../primitives';

interface RequirementListProps {
  /** Set when requirements are those of a stored model and not of a form. */
  modelId?: string;
  requirements: readonly PaintRequirement[];
  stash: StashIndex;
  /** undoMessage is set for a removal and for a change of substitute. */
  onChange: (requirements: PaintRequirement[], undoMessage?: string) => void;
}

interface Selection {
  requirementId: string;
  componentIndex: number;
}

/** The required paints with their status. A row opens its substitutes and actions. */
export function RequirementList({
  modelId,
  requirements,
  stash,
  onChange,
}: RequirementListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selection, setSelection] = useState<Selection | null>(null);
  const selected = requirements.find(({ id }) => id === selection?.requirementId);
  const selectedComponent = selection && selected?.components[selection.componentIndex];

  function submitChange(changedRequirements: PaintRequirement[], undoMessage?: string): void {
    setSelection(null);
    onChange(changedRequirements, undoMessage);
  }

  function changeSubstitute(componentKey: string, paint: Paint | null): void {
    submitChange(
      setSubstitute(requirements, componentKey, paint, stash.getPaint),
      paint
        ? t('requiredPaints.using', { paint: formatPaintTitle(paint, language) })
        : t('requiredPaints.callOutRestored'),
    );
  }

  if (requirements.length === 0) return null;
  return (
    <>
      <RowGroup>
        {requirements.map(requirement => (
          <RequirementRows
            key={requirement.id}
            requirement={requirement}
            stash={stash}
            onSelect={componentIndex =>
              setSelection({ requirementId: requirement.id, componentIndex })
            }
          />
        ))}
      </RowGroup>
      {selected && selectedComponent && (
        <RequirementSheet
          modelId={modelId}
          requirement={selected}
          component={selectedComponent}
          stash={stash}
          onSubstituteChange={paint => changeSubstitute(getComponentKey(selectedComponent), paint)}
          onUsageChange={usage =>
            submitChange(
              requirements.map(other => (other === selected ? { ...other, usage } : other)),
            )
          }
          onRemove={() =>
            submitChange(
              requirements.filter(other => other !== selected),
              t('requiredPaints.removed'),
            )
          }
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

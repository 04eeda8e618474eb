import { useCallback, useMemo, useState } from 'react';

import type { PaintType } from '../../../domain/catalog/paint';
import type { PaintRequirement } from '../../../domain/inventory/paintRequirement';
import {
  type ConversionChoice,
  type ConversionRow,
  type ConversionSources,
  planConversion,
} from '../../../domain/models/conversion';
import type { StashIndex } from '../../../domain/models/stashIndex';
import type { SlicedTask } from '../../../domain/scheduling/runInTimeSlices';
import { usePurchasablePaints } from '../../../hooks/catalog/usePurchasablePaints';
import { useModels } from '../../../hooks/models/useModels';
import { useSlicedTask } from '../../../hooks/tasks/useSlicedTask';

interface Conversion {
  type: PaintType | undefined;
  /** The proposals with the user's choices; undefined until those for type are computed. */
  rows: ConversionRow[] | undefined;
  changeType: (type: PaintType) => void;
  setChoice: (componentKey: string, choice: ConversionChoice) => void;
}

function* planRangeConversion(
  requirements: readonly PaintRequirement[],
  sources: ConversionSources,
): SlicedTask<Pick<ConversionSources, 'rangePaints'> & { rows: ConversionRow[] }> {
  return { rangePaints: sources.rangePaints, rows: yield* planConversion(requirements, sources) };
}

export function useConversion(
  initialRequirements: readonly PaintRequirement[],
  stash: StashIndex,
  initialType: PaintType | undefined,
): Conversion {
  const initialModels = useModels();
  // Saving the result changes both, which must not change the rows of the closing screen.
  const [{ requirements, models }] = useState({
    requirements: initialRequirements,
    models: initialModels,
  });
  const [type, setType] = useState(initialType);
  const [choiceByKey, setChoiceByKey] = useState(new Map<string, ConversionChoice>());
  const rangePaints = usePurchasablePaints(useMemo(() => (type ? [type] : []), [type]));
  const plan = useSlicedTask(
    useCallback(
      () => planRangeConversion(requirements, { stash, rangePaints, models }),
      [models, rangePaints, requirements, stash],
    ),
  );

  /** Keeps the paints that the user picked, and resets the other rows. */
  function changeType(changedType: PaintType): void {
    setType(changedType);
    setChoiceByKey(
      new Map(
        [...choiceByKey].filter(([, { substitute }]) => substitute?.source === 'currentChoice'),
      ),
    );
  }

  return {
    type,
    rows:
      plan?.rangePaints === rangePaints
        ? plan.rows.map(row => ({ ...row, ...choiceByKey.get(row.componentKey) }))
        : undefined,
    changeType,
    setChoice: (componentKey, choice) =>
      setChoiceByKey(new Map(choiceByKey).set(componentKey, choice)),
  };
}

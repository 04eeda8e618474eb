import { type ReactNode, useState } from 'react';

import {
  RequirementActions,
  type RequirementListProps,
  type RequirementSelection,
} from './RequirementActions';
import { RequirementRows } from './RequirementRows';
import { RowGroup } from '../primitives';

/** The required paints with their status. A row opens its substitutes and actions. */
export function RequirementList(props: RequirementListProps): ReactNode {
  const { requirements, stash } = props;
  const [selection, setSelection] = useState<RequirementSelection | null>(null);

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
      {selection && (
        <RequirementActions {...props} selection={selection} onClose={() => setSelection(null)} />
      )}
    </>
  );
}

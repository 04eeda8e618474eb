import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversionListRow } from './ConversionListRow';
import type { Paint, PaintType } from '../../../domain/catalog/paint';
import {
  type RequirementComponent,
  setSubstitutePaint,
} from '../../../domain/inventory/paintRequirement';
import {
  CONVERSION_SECTIONS,
  type ConversionChoice,
  type ConversionRow,
  getNewPaint,
} from '../../../domain/models/conversion';
import type { StashIndex } from '../../../domain/models/stashIndex';
import { rateChoice } from '../../../domain/models/substitutes';
import { RowGroup, Section } from '../../primitives';
import { SubstituteSheet } from '../SubstituteSheet';

interface ConversionSectionsProps {
  rows: readonly ConversionRow[];
  type: PaintType | undefined;
  stash: StashIndex;
  onChange: (componentKey: string, choice: ConversionChoice) => void;
}

function getConvertedComponent(row: ConversionRow): RequirementComponent {
  const { component } = row.current;
  const paint = getNewPaint(row);
  return paint && row.isAccepted ? setSubstitutePaint(component, paint.id) : component;
}

/** A row opens the other paints that can replace its call-out. */
export function ConversionSections({
  rows,
  type,
  stash,
  onChange,
}: ConversionSectionsProps): ReactNode {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedRow = rows.find(row => row.componentKey === selectedKey);

  function setAccepted({ componentKey, substitute }: ConversionRow, isAccepted: boolean): void {
    onChange(componentKey, { substitute, isAccepted });
  }

  function choosePaint(row: ConversionRow, paint: Paint | null): void {
    const substitute = paint
      ? rateChoice(row.current.component, paint, 'currentChoice', stash)
      : row.substitute;
    setSelectedKey(null);
    setAccepted({ ...row, substitute }, paint !== null);
  }

  return (
    <>
      {CONVERSION_SECTIONS.filter(section => rows.some(row => row.section === section)).map(
        section => (
          <Section key={section} title={t(`requiredPaints.convert.sections.${section}`)}>
            <RowGroup>
              {rows
                .filter(row => row.section === section)
                .map(row => (
                  <ConversionListRow
                    key={row.componentKey}
                    row={row}
                    stash={stash}
                    onPress={() => setSelectedKey(row.componentKey)}
                    onToggle={() => setAccepted(row, !row.isAccepted)}
                  />
                ))}
            </RowGroup>
          </Section>
        ),
      )}
      {selectedRow && (
        <SubstituteSheet
          component={getConvertedComponent(selectedRow)}
          types={type ? [type] : []}
          stash={stash}
          onChange={paint => choosePaint(selectedRow, paint)}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </>
  );
}

import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PaintSetRow } from './PaintSetRow';
import type { Paint } from '../../domain/catalog/paint';
import { suggestPaintSets } from '../../domain/paintSets/coverage';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { RowGroup, Section } from '../primitives';

const MAX_SUGGESTION_COUNT = 3;

/** Renders nothing unless a set is worth buying for neededPaints. */
export function PaintSetSuggestions({
  neededPaints,
}: {
  neededPaints: readonly Paint[];
}): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const coverages = useMemo(() => suggestPaintSets(catalog, neededPaints), [catalog, neededPaints]);
  if (coverages.length === 0) return null;
  return (
    <Section title={t('paintSets.suggestions')}>
      <RowGroup>
        {coverages.slice(0, MAX_SUGGESTION_COUNT).map(({ paintSet, coveredCount }) => (
          <PaintSetRow
            key={paintSet.id}
            paintSet={paintSet}
            note={t('paintSets.neededShare', {
              neededCount: coveredCount,
              totalCount: paintSet.paintIndexes.length,
            })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

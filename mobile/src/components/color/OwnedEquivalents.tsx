import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EquivalentRow } from './EquivalentRow';
import type { Paint } from '../../domain/catalog/paint';
import { useEquivalents } from '../../hooks/catalog/useEquivalents';
import { useStashPaints } from '../../hooks/catalog/usePaints';
import { useAppNavigation } from '../../routes/appRoutes';
import { RowGroup, Section } from '../primitives';

const MAX_ROW_COUNT = 3;

/** The stash's equivalents of paint, or else its similar colors. Renders nothing without either. */
export function OwnedEquivalents({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const results = useEquivalents(paint, useStashPaints());
  if (results.length === 0) return null;

  const equivalents = results.filter(({ grade }) => grade === 'equivalent');
  const hasEquivalents = equivalents.length > 0;
  return (
    <Section
      title={
        hasEquivalents
          ? t('equivalents.owned', { count: equivalents.length })
          : t('equivalents.ownedSimilar')
      }
      action={{
        label: t('equivalents.seeAll'),
        onPress: () => navigation.push('SimilarPaints', { paintId: paint.id }),
      }}
    >
      <RowGroup>
        {(hasEquivalents ? equivalents : results).slice(0, MAX_ROW_COUNT).map(equivalent => (
          <EquivalentRow
            key={equivalent.paint.id}
            reference={paint}
            equivalent={equivalent}
            trailing={false}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

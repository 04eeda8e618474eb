import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeModels } from './describeModels';
import { PaintRow } from '../../../components/paint/PaintRow';
import { ToBuyToggle } from '../../../components/paint/PaintToggles';
import { RowGroup, Section } from '../../../components/primitives';
import { usePurchaseSuggestions } from '../../../hooks/models/usePurchaseSuggestions';

export function PurchaseSuggestions(): ReactNode {
  const { t } = useTranslation();
  const suggestions = usePurchaseSuggestions();
  if (suggestions.length === 0) return null;
  return (
    <Section title={t('lists.shopping.suggestions')}>
      <RowGroup>
        {suggestions.map(({ paint, models, completedModels }) => (
          <PaintRow
            key={paint.id}
            paint={paint}
            note={
              describeModels(t, 'completesModel', completedModels) ??
              describeModels(t, 'forModel', models)
            }
            trailing={<ToBuyToggle paint={paint} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

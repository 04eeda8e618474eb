import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatKit } from '../../components/model/formatKit';
import { Badge, ListRow, OptionRow } from '../../components/primitives';
import type { ModelOutcome } from '../../domain/import/modelReview';
import type { ModelEntry } from '../../domain/import/parsing/readModelEntries';

interface ModelEntryRowProps {
  entry: ModelEntry;
  outcome: ModelOutcome | undefined;
  onToggle: () => void;
}

export function ModelEntryRow({ entry, outcome, onToggle }: ModelEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const texts = { label: entry.fields.name, description: formatKit(entry.fields) };
  switch (outcome) {
    case 'noName':
      return (
        <ListRow
          label={entry.sourceText}
          description={t('importing.models.noName')}
          descriptionColor="warningText"
        />
      );
    case 'existing':
      return <ListRow {...texts} trailing={<Badge label={t('importing.models.existing')} />} />;
    default:
      return (
        <OptionRow {...texts} role="checkbox" isSelected={outcome === 'new'} onPress={onToggle} />
      );
  }
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '../../components/joinMetadata';
import { formatKit } from '../../components/model/formatKit';
import { ListRow, OptionRow } from '../../components/primitives';
import type { ModelOutcome } from '../../domain/import/modelReview';
import type { ModelEntry } from '../../domain/import/parsing/readModelEntries';

interface ModelEntryRowProps {
  entry: ModelEntry;
  outcome: ModelOutcome | undefined;
  onToggle: () => void;
}

export function ModelEntryRow({ entry, outcome, onToggle }: ModelEntryRowProps): ReactNode {
  const { t } = useTranslation();
  if (outcome === 'noName') {
    return (
      <ListRow
        label={entry.sourceText}
        description={t('importing.models.noName')}
        descriptionColor="warningText"
      />
    );
  }
  return (
    <OptionRow
      role="checkbox"
      label={entry.fields.name}
      description={joinMetadata([
        outcome === 'existing' && t('importing.models.existing'),
        formatKit(entry.fields),
      ])}
      isSelected={outcome === 'new'}
      onPress={onToggle}
    />
  );
}

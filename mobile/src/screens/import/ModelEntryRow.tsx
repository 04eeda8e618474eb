import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '../../components/joinMetadata';
import { formatKit } from '../../components/model/formatKit';
import { Badge, ListRow, OptionRow, OptionSheet } from '../../components/primitives';
import type { ModelOutcome, ModelRow } from '../../domain/import/modelReview';
import { getDisplayStatus } from '../../domain/inventory/model';

interface ModelEntryRowProps {
  row: ModelRow;
  onChange: (outcome: ModelOutcome) => void;
}

const MOVED_KIT_OUTCOMES = ['updated', 'new', 'existing'] as const;

export function ModelEntryRow({
  row: { entry, status, model, outcome },
  onChange,
}: ModelEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { name } = entry.fields;
  const statusLabel = t(`models.status.${status}`);
  if (outcome === 'noName') {
    return (
      <ListRow
        label={entry.sourceText}
        description={t('importing.models.noName')}
        descriptionColor="warningText"
      />
    );
  }
  if (!model || getDisplayStatus(model) === status || outcome === 'excluded') {
    const deselectedOutcome = model ? 'existing' : 'excluded';
    return (
      <OptionRow
        role="checkbox"
        label={name}
        description={joinMetadata([
          outcome === 'existing' && t('importing.models.existing'),
          statusLabel,
          formatKit(entry.fields),
        ])}
        isSelected={outcome === 'new'}
        onPress={() => onChange(outcome === 'new' ? deselectedOutcome : 'new')}
      />
    );
  }
  return (
    <>
      <ListRow
        label={name}
        description={joinMetadata([
          `${t(`models.status.${getDisplayStatus(model)}`)} → ${statusLabel}`,
          formatKit(entry.fields),
        ])}
        accessory={
          <Badge
            label={t(`importing.models.${outcome}`)}
            tone={outcome === 'existing' ? 'neutral' : 'accent'}
          />
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={name}
        options={MOVED_KIT_OUTCOMES.map(value => ({
          value,
          label: t(`importing.models.choice.${value}`, { status: statusLabel }),
        }))}
        value={outcome}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

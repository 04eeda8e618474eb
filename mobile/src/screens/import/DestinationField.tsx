import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, SelectField } from '../../components/primitives';
import type { ImportDestination } from '../../domain/import/paintReview';
import { getLists } from '../../domain/inventory/selectors';
import { useInventoryStore } from '../../store/services';

interface DestinationFieldProps {
  value: ImportDestination;
  onChange: (destination: ImportDestination) => void;
}

export function DestinationField({ value, onChange }: DestinationFieldProps): ReactNode {
  const { t } = useTranslation();
  const lists = useInventoryStore(state => getLists(state.inventory));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = [
    { value: 'stash', label: t('lists.stash') },
    { value: 'toBuy', label: t('lists.toBuy') },
    ...lists.map(list => ({ value: list.id, label: list.name })),
  ];
  const selectedId = value.kind === 'list' ? value.listId : value.kind;
  const selectedOption = options.find(option => option.value === selectedId);

  return (
    <>
      <SelectField
        label={t('importing.destination.label')}
        value={selectedOption?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('importing.destination.label')}
        options={options}
        value={selectedId}
        onChange={id =>
          onChange(id === 'stash' || id === 'toBuy' ? { kind: id } : { kind: 'list', listId: id })
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TypePickerSheet } from '../../../components/catalog/TypePickerSheet';
import type { PaintType } from '../../../domain/catalog/paint';
import { useDispatchEdit } from '../../../hooks/inventory/useDispatchEdit';

interface PreferredTypesSheetProps {
  preferredTypes: readonly PaintType[];
  onClose: () => void;
}

export function PreferredTypesSheet({
  preferredTypes,
  onClose,
}: PreferredTypesSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatchEdit = useDispatchEdit();

  function toggleType(type: PaintType): void {
    const isPreferred = !preferredTypes.includes(type);
    void dispatchEdit({ type: 'setTypePreferred', typeId: type.id, isPreferred });
  }

  return (
    <TypePickerSheet
      title={t('equivalents.section.preferred')}
      preferredTypes={preferredTypes}
      selectedTypes={preferredTypes}
      selectionRole="checkbox"
      onPress={toggleType}
      onClose={onClose}
    />
  );
}

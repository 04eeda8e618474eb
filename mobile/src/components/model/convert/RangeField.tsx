import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaintType } from '../../../domain/catalog/paint';
import { formatTypeTitle } from '../../../domain/equivalents/preferredTypes';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { TypePickerSheet } from '../../catalog/TypePickerSheet';
import { SelectField } from '../../primitives';

interface RangeFieldProps {
  type: PaintType | undefined;
  preferredTypes: readonly PaintType[];
  onChange: (type: PaintType) => void;
}

export function RangeField({ type, preferredTypes, onChange }: RangeFieldProps): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseType(chosenType: PaintType): void {
    setIsChoosing(false);
    onChange(chosenType);
  }

  return (
    <>
      <SelectField
        label={t('requiredPaints.convert.range')}
        value={type && formatTypeTitle(type, catalog)}
        placeholder={t('requiredPaints.convert.chooseRange')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <TypePickerSheet
          title={t('requiredPaints.convert.chooseRange')}
          preferredTypes={preferredTypes}
          selectedTypes={type ? [type] : []}
          selectionRole="radio"
          onPress={chooseType}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

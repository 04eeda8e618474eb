import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListContents } from './useListContents';
import { PaintPickerSheet } from '../../components/catalog/PaintPickerSheet';
import { useListEdits } from '../../hooks/inventory/useListEdits';

interface AddPaintsSheetProps {
  isVisible: boolean;
  list: ListContents;
  onClose: () => void;
}

export function AddPaintsSheet({ list, ...sheetProps }: AddPaintsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { addPaints } = useListEdits();
  return (
    <PaintPickerSheet
      {...sheetProps}
      title={t('lists.addPaints')}
      onSelect={paints => addPaints(list, paints)}
    />
  );
}

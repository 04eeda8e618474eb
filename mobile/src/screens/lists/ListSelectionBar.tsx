import ListMinus from 'lucide-react-native/icons/list-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListContents } from './useListContents';
import { BulkActionBar } from '../../components/catalog/BulkActionBar';
import type { PaintSelection } from '../../hooks/catalog/usePaintSelection';
import { useListEdits } from '../../hooks/inventory/useListEdits';

interface ListSelectionBarProps {
  list: ListContents;
  selection: PaintSelection;
}

export function ListSelectionBar({ list, selection }: ListSelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const { removePaints } = useListEdits();

  function removeSelectedPaints(): void {
    selection.endSelection();
    removePaints(
      list,
      list.paints.filter(paint => selection.selectedIds?.has(paint.id)),
    );
  }

  return (
    <BulkActionBar
      selection={selection}
      extraActions={[
        {
          icon: ListMinus,
          label: t('lists.removeFromList'),
          isDestructive: true,
          onPress: removeSelectedPaints,
        },
      ]}
    />
  );
}

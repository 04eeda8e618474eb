import ListMinus from 'lucide-react-native/icons/list-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListContents } from './useListContents';
import { BulkActionBar } from '../../components/catalog/BulkActionBar';
import { createMembershipEdit } from '../../domain/lists/paintListSource';
import type { PaintSelection } from '../../hooks/catalog/usePaintSelection';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';

interface ListSelectionBarProps {
  list: ListContents;
  selection: PaintSelection;
}

export function ListSelectionBar({ list, selection }: ListSelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const dispatchEdit = useDispatchEdit();

  function removeSelectedPaints(): void {
    const paintIds = Array.from(selection.selectedIds ?? []);
    selection.endSelection();
    void dispatchEdit(createMembershipEdit(list.source, paintIds, false), {
      undoMessage: t('lists.addSheet.removed', { count: paintIds.length, list: list.title }),
    });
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

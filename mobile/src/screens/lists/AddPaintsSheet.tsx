import { difference } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListContents } from './useListContents';
import { PaintPickerSheet } from '../../components/catalog/PaintPickerSheet';
import { showToast } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import { createMembershipEdit } from '../../domain/lists/paintListSource';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';

interface AddPaintsSheetProps {
  isVisible: boolean;
  list: ListContents;
  onClose: () => void;
}

export function AddPaintsSheet({ list, ...sheetProps }: AddPaintsSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatchEdit = useDispatchEdit();

  function addPaints(paints: readonly Paint[]): void {
    const newIds = difference(
      paints.map(paint => paint.id),
      list.paintIds,
    );
    if (newIds.length === 0) {
      showToast(t('lists.alreadyInList', { list: list.title }));
      return;
    }
    void dispatchEdit(createMembershipEdit(list.source, newIds, true), {
      undoMessage: t('lists.addSheet.added', { count: newIds.length, list: list.title }),
    });
  }

  return <PaintPickerSheet {...sheetProps} title={t('lists.addPaints')} onSelect={addPaints} />;
}

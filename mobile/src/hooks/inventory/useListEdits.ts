import { difference } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useDispatchEdit } from './useDispatchEdit';
import type { ColorList } from '../../domain/inventory/colorList';
import { useAdapters } from '../../store/services';

interface ListEdits {
  /** Resolves with the id of the new list, or null if it was not stored. */
  createList: (name: string, paintIds?: readonly string[]) => Promise<string | null>;
  addPaints: (list: ColorList, paintIds: readonly string[]) => void;
  removePaints: (list: ColorList, paintIds: readonly string[]) => void;
}

/** The edits of custom lists, each with its toast. */
export function useListEdits(): ListEdits {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const dispatchEdit = useDispatchEdit();

  async function createList(
    name: string,
    paintIds: readonly string[] = [],
  ): Promise<string | null> {
    const listId = device.createUuid();
    const count = paintIds.length;
    const isStored = await dispatchEdit(
      [
        { type: 'createList', listId, name },
        { type: 'addPaintsToList', listId, paintIds },
      ],
      { undoMessage: count > 0 ? t('lists.addSheet.added', { count, list: name }) : undefined },
    );
    return isStored ? listId : null;
  }

  function addPaints(list: ColorList, paintIds: readonly string[]): void {
    const count = difference(paintIds, list.paintIds).length;
    if (count === 0) return;
    void dispatchEdit(
      { type: 'addPaintsToList', listId: list.id, paintIds },
      { undoMessage: t('lists.addSheet.added', { count, list: list.name }) },
    );
  }

  function removePaints(list: ColorList, paintIds: readonly string[]): void {
    void dispatchEdit(
      { type: 'removePaintsFromList', listId: list.id, paintIds },
      { undoMessage: t('lists.addSheet.removed', { count: paintIds.length, list: list.name }) },
    );
  }

  return { createList, addPaints, removePaints };
}

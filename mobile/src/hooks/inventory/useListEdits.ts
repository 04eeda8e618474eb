import { useTranslation } from 'react-i18next';

import { useDispatchEdit } from './useDispatchEdit';
import { useGetOwnership } from './useOwnership';
import { showToast } from '../../components/primitives';
import { excludeGroups } from '../../domain/catalog/collapseVariants';
import type { Paint } from '../../domain/catalog/paint';
import { type PaintListSource, planMembershipEdits } from '../../domain/lists/paintListSource';
import { useAdapters } from '../../store/services';

export interface NamedList {
  source: PaintListSource;
  title: string;
  /** One for each variant group, in the user's order. */
  paints: readonly Paint[];
}

interface ListEdits {
  /** Resolves with the id of the new list, or null if it was not stored. */
  createList: (name: string, paintIds?: readonly string[]) => Promise<string | null>;
  /** Skips the paints of which list has any variant. */
  addPaints: (list: NamedList, paints: readonly Paint[]) => void;
  removePaints: (list: NamedList, paints: readonly Paint[]) => void;
}

/** The edits of lists, each with its toast. */
export function useListEdits(): ListEdits {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const dispatchEdit = useDispatchEdit();
  const getOwnership = useGetOwnership();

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

  function addPaints(list: NamedList, paints: readonly Paint[]): void {
    const newPaints = excludeGroups(paints, list.paints);
    if (newPaints.length === 0) {
      showToast(t('lists.alreadyInList', { list: list.title }));
      return;
    }
    void dispatchEdit(planMembershipEdits(getOwnership(), list.source, newPaints, true), {
      undoMessage: t('lists.addSheet.added', { count: newPaints.length, list: list.title }),
    });
  }

  function removePaints(list: NamedList, paints: readonly Paint[]): void {
    void dispatchEdit(planMembershipEdits(getOwnership(), list.source, paints, false), {
      undoMessage: t('lists.addSheet.removed', { count: paints.length, list: list.title }),
    });
  }

  return { createList, addPaints, removePaints };
}

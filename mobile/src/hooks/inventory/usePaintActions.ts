import { useTranslation } from 'react-i18next';

import { useDispatchEdit } from './useDispatchEdit';
import type { Paint } from '../../domain/catalog/paint';
import { formatShortPaintTitle } from '../../domain/lists/formatPaint';
import { useAdapters, usePaintState } from '../../store/services';
import { useLanguage } from '../localization/useLanguage';

interface PaintActions {
  owned: boolean;
  toBuy: boolean;
  setOwned: (owned: boolean) => void;
  setToBuy: (toBuy: boolean) => void;
}

/** The owned and toBuy flags of paint, with setters that give haptic feedback and offer Undo. */
export function usePaintActions(paint: Paint): PaintActions {
  const { t } = useTranslation();
  const language = useLanguage();
  const { haptics } = useAdapters();
  const dispatchEdit = useDispatchEdit();
  const state = usePaintState(paint.id);
  const paintIds = [paint.id];
  const values = { paint: formatShortPaintTitle(paint, language) };

  function getOwnedUndoMessage(owned: boolean): string | undefined {
    if (!owned) return t('paint.removedFromStash', values);
    return state.toBuy ? t('paint.movedToStash', values) : undefined;
  }

  function setOwned(owned: boolean): void {
    haptics.playLightImpact();
    void dispatchEdit(
      { type: 'setPaintsOwned', paintIds, owned },
      { undoMessage: getOwnedUndoMessage(owned) },
    );
  }

  function setToBuy(toBuy: boolean): void {
    haptics.playLightImpact();
    void dispatchEdit(
      { type: 'setPaintsToBuy', paintIds, toBuy },
      { undoMessage: toBuy ? undefined : t('paint.removedFromToBuy', values) },
    );
  }

  return { owned: state.owned, toBuy: state.toBuy, setOwned, setToBuy };
}

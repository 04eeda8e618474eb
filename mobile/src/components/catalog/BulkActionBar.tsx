import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { InventoryEdit } from '../../domain/inventory/applyEdit';
import type { PaintSelection } from '../../hooks/catalog/usePaintSelection';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { AddToListSheet } from '../paint/AddToListSheet';
import { ActionBar, ActionSheet, Button, IconButton, type SheetAction } from '../primitives';

interface BulkActionBarProps {
  selection: PaintSelection;
  /** Shown in a menu after "Add to a list". */
  extraActions?: readonly SheetAction[];
}

/** In a narrower window, a button's icon would make its label wrap. */
const MIN_WIDTH_FOR_ICONS = 360;

/** Applies one edit, with one Undo, to the selected paints. Renders nothing outside selection mode. */
export function BulkActionBar({ selection, extraActions = [] }: BulkActionBarProps): ReactNode {
  const { t } = useTranslation();
  const dispatchEdit = useDispatchEdit();
  const { width, fontScale } = useWindowDimensions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'lists' | null>(null);
  if (selection.selectedIds === null) return null;

  const paintIds = Array.from(selection.selectedIds);
  const count = paintIds.length;
  const hasIcons = width >= MIN_WIDTH_FOR_ICONS * fontScale;
  const closeSheet = (): void => setOpenSheet(null);
  const listAction = {
    label: t('lists.addSheet.title'),
    icon: ListPlus,
    onPress: () => setOpenSheet('lists'),
  };
  const menuAction = {
    label: t('common.more'),
    icon: Ellipsis,
    onPress: () => setOpenSheet('menu'),
  };

  async function submitEdit(edit: InventoryEdit, undoMessage: string): Promise<void> {
    if (await dispatchEdit(edit, { undoMessage })) selection.endSelection();
  }

  return (
    <>
      <ActionBar isRow>
        <IconButton
          {...(extraActions.length > 0 ? menuAction : listAction)}
          isDisabled={count === 0}
        />
        <Button
          label={t('catalog.selection.markToBuy')}
          icon={hasIcons ? ShoppingCart : undefined}
          variant="secondary"
          flex={1}
          isDisabled={count === 0}
          onPress={() =>
            submitEdit(
              { type: 'setPaintsToBuy', paintIds, toBuy: true },
              t('catalog.selection.markedToBuy', { count }),
            )
          }
        />
        <Button
          label={t('catalog.selection.markOwned')}
          icon={hasIcons ? Check : undefined}
          flex={1}
          isDisabled={count === 0}
          onPress={() =>
            submitEdit(
              { type: 'setPaintsOwned', paintIds, owned: true },
              t('catalog.selection.markedOwned', { count }),
            )
          }
        />
      </ActionBar>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={t('common.paintCount', { count })}
        actions={[listAction, ...extraActions]}
        onClose={closeSheet}
      />
      <AddToListSheet
        isVisible={openSheet === 'lists'}
        paintIds={paintIds}
        onClose={closeSheet}
        onDone={selection.endSelection}
      />
    </>
  );
}

import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Paint } from '../../domain/catalog/paint';
import type { PaintSelection } from '../../hooks/catalog/usePaintSelection';
import { Button, Header, IconButton, useIsNarrowLayout } from '../primitives';

interface SelectionHeaderProps {
  selection: PaintSelection;
  /** The paints on screen, which "Select all" adds to the selection. */
  paints: readonly Paint[];
  /** The screen's search bar and chips, so that the list does not move when selection starts. */
  children?: ReactNode;
}

/** Replaces a screen's header in selection mode. */
export function SelectionHeader({ selection, paints, children }: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const selectedIds = selection.selectedIds ?? new Set<string>();
  const isAllSelected = paints.every(paint => selectedIds.has(paint.id));
  const action = {
    label: t(isAllSelected ? 'catalog.selection.selectNone' : 'catalog.browser.selectAll'),
    onPress: () =>
      selection.selectPaints(
        isAllSelected ? [] : [...selectedIds, ...paints.map(paint => paint.id)],
      ),
  };
  return (
    <Header
      title={t('catalog.selection.title', { selectedCount: selectedIds.size })}
      leading="close"
      onBack={selection.endSelection}
      actions={
        isNarrow ? (
          <IconButton {...action} icon={CheckCheck} variant={isAllSelected ? 'primary' : 'tonal'} />
        ) : (
          <Button {...action} variant="text" size="small" />
        )
      }
    >
      {children}
    </Header>
  );
}

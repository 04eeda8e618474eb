import type { ReactNode } from 'react';

import { ListNameDialog } from './ListNameDialog';
import { useListEdits } from '../../hooks/inventory/useListEdits';
import { useAppNavigation } from '../../routes/appRoutes';

interface NewListDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Asks for a name, creates an empty list and opens it. */
export function NewListDialog({ isVisible, onClose }: NewListDialogProps): ReactNode {
  const navigation = useAppNavigation();
  const { createList } = useListEdits();

  async function createAndOpenList(name: string): Promise<void> {
    onClose();
    const listId = await createList(name);
    if (listId !== null) navigation.navigate('PaintList', { source: { kind: 'list', listId } });
  }

  return (
    <ListNameDialog
      isVisible={isVisible}
      mode="create"
      onSubmit={createAndOpenList}
      onClose={onClose}
    />
  );
}

import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TodoRow } from './TodoRow';
import { ListRow, PromptDialog, RowGroup, Section } from '../../../components/primitives';
import { getTodoItems } from '../../../domain/inventory/selectors';
import { MAX_TODO_LENGTH, type TodoItem } from '../../../domain/inventory/todoItem';
import { useEditGuard } from '../../../hooks/account/useEditGuard';
import { useDispatchEdit } from '../../../hooks/inventory/useDispatchEdit';
import { useTextValidator } from '../../../hooks/localization/useTextValidator';
import { useAdapters, useInventoryStore } from '../../../store/services';

interface TodoDialogProps {
  modelId: string;
  /** undefined for a new item. */
  item?: TodoItem;
  onClose: () => void;
}

function TodoDialog({ modelId, item, onClose }: TodoDialogProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const dispatchEdit = useDispatchEdit();
  const validateText = useTextValidator({ maxLength: MAX_TODO_LENGTH });
  const [newItemId] = useState(device.createUuid);

  async function saveText(text: string): Promise<void> {
    const isStored = await dispatchEdit(
      item
        ? {
            type: 'updateTodoItem',
            itemId: item.id,
            changes: { text },
            previous: { text: item.text },
          }
        : { type: 'addTodoItem', item: { id: newItemId, modelId, text } },
    );
    if (isStored) onClose();
  }

  return (
    <PromptDialog
      isVisible
      icon={ListChecks}
      title={t(item ? 'diary.todo.edit' : 'diary.todo.add')}
      label={t('diary.todo.label')}
      placeholder={t('diary.todo.placeholder')}
      initialValue={item?.text}
      confirmLabel={t('common.save')}
      validate={validateText}
      onSubmit={saveText}
      onClose={onClose}
    />
  );
}

export function TodoList({ modelId }: { modelId: string }): ReactNode {
  const { t } = useTranslation();
  const guardEdit = useEditGuard();
  const items = useInventoryStore(state => getTodoItems(state.inventory, modelId));
  const [dialog, setDialog] = useState<{ item?: TodoItem } | null>(null);
  const counts = { doneCount: items.filter(item => item.isDone).length, totalCount: items.length };

  return (
    <Section
      title={t('diary.todo.title')}
      detail={items.length > 0 ? t('diary.todo.progress', counts) : undefined}
    >
      <RowGroup>
        {items.map(item => (
          <TodoRow key={item.id} item={item} onEdit={guardEdit(() => setDialog({ item }))} />
        ))}
        <ListRow
          icon={Plus}
          label={t('diary.todo.add')}
          hasChevron={false}
          onPress={guardEdit(() => setDialog({}))}
        />
      </RowGroup>
      {dialog && (
        <TodoDialog modelId={modelId} item={dialog.item} onClose={() => setDialog(null)} />
      )}
    </Section>
  );
}

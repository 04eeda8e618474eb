import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionSheet,
  IconButton,
  SelectionMark,
  Text,
  Touchable,
} from '../../../components/primitives';
import type { TodoItem } from '../../../domain/inventory/todoItem';
import { useDispatchEdit } from '../../../hooks/inventory/useDispatchEdit';
import { useAdapters } from '../../../store/services';
import { spacing } from '../../../theme/tokens.generated';

interface TodoRowProps {
  item: TodoItem;
  onEdit: () => void;
}

export function TodoRow({ item, onEdit }: TodoRowProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const dispatchEdit = useDispatchEdit();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { id: itemId, text, isDone } = item;

  function toggleDone(): void {
    haptics.playLightImpact();
    void dispatchEdit({
      type: 'updateTodoItem',
      itemId,
      changes: { isDone: !isDone },
      previous: { isDone },
    });
  }

  function deleteItem(): void {
    void dispatchEdit(
      { type: 'deleteTodoItem', itemId, expectedRevision: item.revision },
      { undoMessage: t('diary.todo.deleted') },
    );
  }

  return (
    <View style={styles.row}>
      <Touchable role="checkbox" aria-checked={isDone} onPress={toggleDone} style={styles.checkbox}>
        <SelectionMark isSelected={isDone} />
        <Text
          color={isDone ? 'tertiaryText' : 'text'}
          style={[styles.text, isDone && styles.doneText]}
        >
          {text}
        </Text>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        variant="muted"
        label={t('diary.todo.options', { text })}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={text}
        actions={[
          { icon: Pencil, label: t('diary.todo.edit'), onPress: onEdit },
          { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: deleteItem },
        ]}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
});

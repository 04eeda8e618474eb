import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { ReorderRow } from './ReorderRow';
import type { ListContents } from './useListContents';
import { Button, Header, Screen, Text, useContentStyle } from '../../components/primitives';
import { STASH_LIST_ID, TO_BUY_LIST_ID } from '../../domain/inventory/colorList';
import { useBackHandler } from '../../hooks/device/useBackHandler';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ReorderViewProps {
  list: ListContents;
  onDone: () => void;
}

export function ReorderView({ list, onDone }: ReorderViewProps): ReactNode {
  const { source, customList, paintIds, paints } = list;
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useContentStyle({ isPadded: false });
  const dispatchEdit = useDispatchEdit();
  const listId = customList?.id ?? (source.kind === 'stash' ? STASH_LIST_ID : TO_BUY_LIST_ID);
  const data = useMemo(() => [...paints], [paints]);
  useBackHandler(onDone);

  const movePaint = useCallback(
    ({ from, to }: ReorderableListReorderEvent) => {
      const toIndex = paintIds.indexOf(paints[to]!.id);
      void dispatchEdit({ type: 'movePaintInList', listId, paintId: paints[from]!.id, toIndex });
    },
    [dispatchEdit, listId, paintIds, paints],
  );

  return (
    <Screen background="surface">
      <Header
        title={t('lists.reorder.title')}
        leading="none"
        actions={<Button label={t('common.done')} variant="text" size="medium" onPress={onDone} />}
      >
        <Text variant="metadata" color="tertiaryText" align="center" style={styles.hint}>
          {t('lists.reorder.hint')}
        </Text>
      </Header>
      <ReorderableList
        data={data}
        keyExtractor={paint => paint.id}
        renderItem={({ item, index }) => (
          <ReorderRow
            paint={item}
            index={index}
            isLast={index === data.length - 1}
            onMove={movePaint}
          />
        )}
        onReorder={movePaint}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));

import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListNameDialog } from './ListNameDialog';
import { PaletteThumbnail } from './PaletteStrip';
import { excludeGroups } from '../../domain/catalog/collapseVariants';
import type { ColorList } from '../../domain/inventory/colorList';
import { getLists } from '../../domain/inventory/selectors';
import { usePaints } from '../../hooks/catalog/usePaints';
import { type NamedList, useListEdits } from '../../hooks/inventory/useListEdits';
import { useInventoryStore } from '../../store/services';
import { IconTile, ListRow, OptionRow, Sheet } from '../primitives';

interface AddToListSheetProps {
  isVisible: boolean;
  paintIds: readonly string[];
  onClose: () => void;
  /** Called after onClose when the user chose a list. */
  onDone?: () => void;
}

interface ListOptionProps {
  list: ColorList;
  paintIds: readonly string[];
  onDone: () => void;
}

function ListOption({ list, paintIds, onDone }: ListOptionProps): ReactNode {
  const { t } = useTranslation();
  const { addPaints, removePaints } = useListEdits();
  const paints = usePaints(list.paintIds);
  const chosenPaints = usePaints(paintIds);
  const hasAllPaints = excludeGroups(chosenPaints, paints).length === 0;
  const namedList: NamedList = {
    source: { kind: 'list', listId: list.id },
    title: list.name,
    paints,
  };
  return (
    <OptionRow
      role="checkbox"
      label={list.name}
      description={t('common.paintCount', { count: paints.length })}
      leading={<PaletteThumbnail paints={paints} />}
      isSelected={hasAllPaints}
      onPress={() => {
        if (hasAllPaints) removePaints(namedList, chosenPaints);
        else addPaints(namedList, chosenPaints);
        onDone();
      }}
    />
  );
}

/** Adds paintIds to a list or a new list, or removes them from a list that has them all. */
export function AddToListSheet({
  isVisible,
  paintIds,
  onClose,
  onDone,
}: AddToListSheetProps): ReactNode {
  const { t } = useTranslation();
  const lists = useInventoryStore(state => getLists(state.inventory));
  const { createList } = useListEdits();
  const [isNaming, setIsNaming] = useState(false);

  function finishChoice(): void {
    setIsNaming(false);
    onClose();
    onDone?.();
  }

  return (
    <>
      <Sheet
        isVisible={isVisible && !isNaming}
        title={t('lists.addSheet.title')}
        isPadded={false}
        onClose={onClose}
      >
        <ListRow
          label={t('lists.newList')}
          leading={<IconTile icon={Plus} />}
          onPress={() => setIsNaming(true)}
        />
        {lists.map(list => (
          <ListOption key={list.id} list={list} paintIds={paintIds} onDone={finishChoice} />
        ))}
      </Sheet>
      <ListNameDialog
        isVisible={isVisible && isNaming}
        mode="create"
        onSubmit={name => {
          void createList(name, paintIds);
          finishChoice();
        }}
        onClose={() => setIsNaming(false)}
      />
    </>
  );
}

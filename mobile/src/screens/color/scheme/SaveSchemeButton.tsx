import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListNameDialog } from '../../../components/paint/ListNameDialog';
import { IconButton } from '../../../components/primitives';
import type { SchemeMode } from '../../../domain/color/schemes';
import { useEditGuard } from '../../../hooks/account/useEditGuard';
import { useListEdits } from '../../../hooks/inventory/useListEdits';

interface SaveSchemeButtonProps {
  mode: SchemeMode;
  paintIds: readonly string[];
}

export function SaveSchemeButton({ mode, paintIds }: SaveSchemeButtonProps): ReactNode {
  const { t } = useTranslation();
  const guardEdit = useEditGuard();
  const { createList } = useListEdits();
  const [isNaming, setIsNaming] = useState(false);

  function saveScheme(name: string): void {
    setIsNaming(false);
    void createList(name, paintIds);
  }

  return (
    <>
      <IconButton
        icon={ListPlus}
        label={t('color.scheme.saveAsList')}
        isDisabled={paintIds.length === 0}
        onPress={guardEdit(() => setIsNaming(true))}
      />
      <ListNameDialog
        isVisible={isNaming}
        mode="create"
        initialValue={t('color.scheme.listName', { mode: t(`color.scheme.modes.${mode}`) })}
        onSubmit={saveScheme}
        onClose={() => setIsNaming(false)}
      />
    </>
  );
}

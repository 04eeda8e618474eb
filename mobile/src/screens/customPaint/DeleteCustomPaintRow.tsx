import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components/primitives';
import { convertCustomPaint } from '../../domain/catalog/convertCustomPaint';
import type { CustomPaintRecord } from '../../domain/inventory/customPaint';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useModelsUsingPaint } from '../../hooks/models/useModelsByPaint';

interface DeleteCustomPaintRowProps {
  customPaint: CustomPaintRecord;
  onDeleted: () => void;
}

/** Disabled while a model uses the paint, whose requirement would otherwise lose its name. */
export function DeleteCustomPaintRow({
  customPaint,
  onDeleted,
}: DeleteCustomPaintRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatchEdit = useDispatchEdit();
  const getModelsUsingPaint = useModelsUsingPaint();
  const [model] = getModelsUsingPaint(convertCustomPaint(customPaint));

  async function deletePaint(): Promise<void> {
    const undoMessage = t('catalog.customPaint.deleted');
    const { id: paintId, revision: expectedRevision } = customPaint;
    const edit = { type: 'deleteCustomPaint', paintId, expectedRevision } as const;
    if (await dispatchEdit(edit, { undoMessage })) onDeleted();
  }

  return (
    <RowGroup>
      <ListRow
        isDestructive
        label={t('catalog.customPaint.delete')}
        description={model && t('catalog.customPaint.usedByModel', { modelName: model.name })}
        icon={Trash}
        isDisabled={model !== undefined}
        onPress={deletePaint}
      />
    </RowGroup>
  );
}

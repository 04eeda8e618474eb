import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, CountTiles } from '../../components/primitives';
import type { Inventory } from '../../domain/inventory/inventory';
import { getLists, getModels } from '../../domain/inventory/selectors';
import { useFormatters } from '../../hooks/useFormatters';

interface RestoreDialogProps {
  inventory: Inventory;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestoreDialog({ inventory, ...dialogProps }: RestoreDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon={ArchiveRestore}
      title={t('exporting.restore.title')}
      message={t('exporting.restore.message')}
      confirmLabel={t('exporting.restore.confirm')}
      {...dialogProps}
    >
      <CountTiles
        tiles={[
          {
            label: t('exporting.restore.stashCount'),
            value: formatNumber(inventory.stashPaintIds.length),
          },
          {
            label: t('exporting.restore.listCount'),
            value: formatNumber(getLists(inventory).length),
          },
          { label: t('exporting.models'), value: formatNumber(getModels(inventory).length) },
        ]}
      />
    </ConfirmDialog>
  );
}

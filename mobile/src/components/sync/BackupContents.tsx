import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getReferencedAttachments } from '../../domain/attachments/referencedAttachments';
import type { Inventory } from '../../domain/inventory/inventory';
import { getLists, getModels } from '../../domain/inventory/selectors';
import { useFormatters } from '../../hooks/localization/useFormatters';
import { useInventoryStore } from '../../store/services';
import { ListRow, RowGroup } from '../primitives';

const ROWS = [
  { name: 'stash', getItems: (inventory: Inventory) => inventory.stashPaintIds },
  { name: 'toBuy', getItems: (inventory: Inventory) => inventory.toBuyPaintIds },
  { name: 'lists', getItems: getLists },
  { name: 'models', getItems: getModels },
  { name: 'files', getItems: getReferencedAttachments },
] as const;

/** What a backup holds, compared with the current inventory. */
export function BackupContents({ backup }: { backup: Inventory }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const current = useInventoryStore(state => state.inventory);
  return (
    <RowGroup>
      {ROWS.map(({ name, getItems }) => {
        const backupCount = getItems(backup).length;
        const currentCount = getItems(current).length;
        const value =
          backupCount === currentCount
            ? formatNumber(backupCount)
            : t('backups.comparedCount', { backupCount, currentCount });
        return <ListRow key={name} label={t(`backups.contents.${name}`)} value={value} />;
      })}
    </RowGroup>
  );
}

import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileText from 'lucide-react-native/icons/file-text';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentIcon } from '../../components/attachments/AttachmentIcon';
import { Swatch } from '../../components/paint/Swatch';
import { Button, IconTile, ListRow, showToast } from '../../components/primitives';
import { convertCustomPaint } from '../../domain/catalog/convertCustomPaint';
import { type CollectionName, getRecordName } from '../../domain/inventory/deletableRecord';
import type { RecentDeletion } from '../../domain/inventory/recentlyDeleted';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';

const TILE_SIZE = 48;
const ICONS: Partial<Record<CollectionName, LucideIcon>> = {
  models: Plane,
  lists: List,
  diaryEntries: NotebookPen,
  todoItems: ListChecks,
  savedSearches: Bookmark,
};

function RecordTile({ collectionName, record }: RecentDeletion): ReactNode {
  if ('fileName' in record) return <AttachmentIcon attachment={record} />;
  if ('hex' in record) return <Swatch paint={convertCustomPaint(record)} size={TILE_SIZE} />;
  return <IconTile icon={ICONS[collectionName] ?? FileText} size={TILE_SIZE} />;
}

export function DeletedRow(deletion: RecentDeletion): ReactNode {
  const { collectionName, record, model, remainingDayCount } = deletion;
  const { t } = useTranslation();
  const dispatchEdit = useDispatchEdit();
  const name = getRecordName(record) || t('recentlyDeleted.untitled');
  const details = compact([
    model?.name,
    'brandName' in record && record.brandName,
    'maker' in record && record.maker,
    'paintIds' in record && t('common.paintCount', { count: record.paintIds.length }),
    t('recentlyDeleted.remainingDays', { count: remainingDayCount }),
  ]);

  async function restoreRecord(): Promise<void> {
    if (!(await dispatchEdit({ type: 'restoreRecord', collectionName, recordId: record.id })))
      return;
    showToast(
      model?.deletedAt
        ? t('recentlyDeleted.restoredWithModel', { modelName: model.name })
        : t('recentlyDeleted.restored', { name }),
    );
  }

  return (
    <ListRow
      leading={<RecordTile {...deletion} />}
      label={name}
      description={details.join(' · ')}
      accessory={
        <Button
          label={t('recentlyDeleted.restore')}
          aria-label={t('recentlyDeleted.restoreNamed', { name })}
          variant="secondary"
          size="small"
          onPress={restoreRecord}
        />
      }
    />
  );
}

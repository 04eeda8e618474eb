import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaintBrowser } from './PaintBrowser';
import { IconButton } from '../../components/primitives';
import { CollectionEmptyState } from '../../components/sync/CollectionEmptyState';
import { useOpenCustomPaintEditor } from '../../hooks/catalog/useOpenCustomPaintEditor';
import { useCustomPaints } from '../../hooks/catalog/usePaints';

export function CustomPaintsScreen(): ReactNode {
  const { t } = useTranslation();
  const paints = useCustomPaints();
  const openCustomPaintEditor = useOpenCustomPaintEditor();
  const addAction = { label: t('catalog.search.addCustomPaint'), onPress: openCustomPaintEditor };
  return (
    <PaintBrowser
      title={t('catalog.customPaint.listTitle')}
      paints={paints}
      searchPlaceholder={t('catalog.customPaint.searchPlaceholder')}
      headerAction={<IconButton icon={Plus} {...addAction} />}
      emptyState={
        <CollectionEmptyState
          title={t('catalog.customPaint.emptyTitle')}
          message={t('catalog.customPaint.emptyMessage')}
          action={addAction}
        />
      }
    />
  );
}

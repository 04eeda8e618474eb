import FileInput from 'lucide-react-native/icons/file-input';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ListPlus from 'lucide-react-native/icons/list-plus';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewListDialog } from '../../components/paint/NewListDialog';
import { ActionSheet, IconButton, type SheetAction } from '../../components/primitives';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import { useAppNavigation } from '../../routes/appRoutes';

export function AddMenu(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const guardEdit = useEditGuard();
  const [overlay, setOverlay] = useState<'menu' | 'newList' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const actions: SheetAction[] = [
    {
      icon: Search,
      label: t('home.addMenu.searchPaints'),
      onPress: () => navigate('Search', { isStashFirst: false }),
    },
    {
      icon: Keyboard,
      label: t('importing.source.typeCodes'),
      onPress: () => navigate('Import', { isForTyping: true }),
    },
    {
      icon: ScanBarcode,
      label: t('home.addMenu.scanPaints'),
      onPress: () => navigate('Scan', { mode: 'add' }),
    },
    {
      icon: PaintBucket,
      label: t('home.addMenu.customPaint'),
      onPress: () => navigate('CustomPaintEditor', {}),
    },
    {
      icon: FileInput,
      label: t('lists.importList'),
      onPress: () => navigate('Import', {}),
    },
    { icon: ListPlus, label: t('lists.newList'), onPress: () => setOverlay('newList') },
    { icon: Plane, label: t('models.editor.newTitle'), onPress: () => navigate('ModelEditor', {}) },
  ];

  return (
    <>
      <IconButton
        icon={Plus}
        label={t('common.add')}
        onPress={guardEdit(() => setOverlay('menu'))}
      />
      <ActionSheet
        isVisible={overlay === 'menu'}
        title={t('common.add')}
        actions={actions}
        onClose={closeOverlay}
      />
      <NewListDialog isVisible={overlay === 'newList'} onClose={closeOverlay} />
    </>
  );
}

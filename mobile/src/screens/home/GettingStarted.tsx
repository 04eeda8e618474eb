import FileInput from 'lucide-react-native/icons/file-input';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '../../components/primitives';
import { CollectionEmptyState } from '../../components/sync/CollectionEmptyState';
import { useIsCollectionLoading } from '../../components/sync/useIsCollectionLoading';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import { useAppNavigation } from '../../routes/appRoutes';

/** The empty stash, with the three ways to fill it. */
export function GettingStarted(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const guardEdit = useEditGuard();
  const isLoading = useIsCollectionLoading();
  const actions = [
    {
      icon: ScanBarcode,
      label: t('home.start.scan'),
      description: t('home.start.scanDescription'),
      onPress: () => navigate('Scan', { mode: 'add' }),
    },
    {
      icon: Keyboard,
      label: t('importing.source.typeCodes'),
      description: t('home.start.typeDescription'),
      onPress: () => navigate('Import', { isForTyping: true }),
    },
    {
      icon: FileInput,
      label: t('lists.importList'),
      description: t('home.start.importDescription'),
      onPress: () => navigate('Import', { destination: { kind: 'stash' } }),
    },
  ];
  return (
    <RowGroup>
      <CollectionEmptyState
        title={t('lists.empty.stash.title')}
        message={t('lists.empty.stash.message')}
      />
      {!isLoading &&
        actions.map(({ icon, onPress, ...texts }) => (
          <ListRow
            key={texts.label}
            {...texts}
            leading={<IconTile icon={icon} tone="accent" />}
            onPress={guardEdit(onPress)}
          />
        ))}
    </RowGroup>
  );
}

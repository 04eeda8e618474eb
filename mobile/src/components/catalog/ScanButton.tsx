import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../routes/appRoutes';
import { IconButton } from '../primitives';

/** The trailing button of a search bar. */
export function ScanButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={ScanBarcode}
      variant="muted"
      label={t('catalog.scanBarcode')}
      onPress={() => navigation.navigate('Scan', { mode: 'check' })}
    />
  );
}

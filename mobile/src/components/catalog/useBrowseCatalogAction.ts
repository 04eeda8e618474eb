import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../routes/appRoutes';
import type { ButtonAction } from '../primitives';

export function useBrowseCatalogAction(): ButtonAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    label: t('lists.browseCatalog'),
    onPress: () => navigation.popTo('Tabs', { screen: 'CatalogTab' }),
  };
}

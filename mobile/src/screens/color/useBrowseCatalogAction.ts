import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../components/primitives/Button';
import { useAppNavigation } from '../../navigation/routes';

export function useBrowseCatalogAction(): ButtonAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    label: t('lists.browseCatalog'),
    onPress: () => navigation.popTo('Tabs', { screen: 'CatalogTab' }),
  };
}

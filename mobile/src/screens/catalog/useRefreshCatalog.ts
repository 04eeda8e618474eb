import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/primitives';
import { useStores } from '../../store/storeContext';

/** The refresh that a user asks for, which reports its failure, unlike an automatic one. */
export function useRefreshCatalog(): () => Promise<void> {
  const { t } = useTranslation();
  const catalogStore = useStores().catalog;
  return async () => {
    await catalogStore.getState().refreshCatalog();
    if (catalogStore.getState().failure) showToast(t('catalog.refreshFailed'), { isError: true });
  };
}

import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/primitives';
import { useServices } from '../../store/services';

/** The refresh that a user asks for, which reports its failure, unlike an automatic one. */
export function useRefreshCatalog(): () => Promise<void> {
  const { t } = useTranslation();
  const { refreshCatalog, store } = useServices().catalog;
  return async () => {
    await refreshCatalog();
    if (store.getState().failure) showToast(t('catalog.refreshFailed'), { isError: true });
  };
}

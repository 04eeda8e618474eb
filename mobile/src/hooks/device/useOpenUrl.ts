import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/primitives';
import { useAdapters } from '../../store/storeContext';

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useAdapters();
  return url => {
    links.openUrl(url).catch(() => showToast(t('common.linkFailed'), { isError: true }));
  };
}

import { showToast } from '../../components/primitives';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useAdapters } from '../../store/storeContext';

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useAdapters();
  return url => {
    links.openUrl(url).catch(() => showToast(t('common.linkFailed'), { isError: true }));
  };
}

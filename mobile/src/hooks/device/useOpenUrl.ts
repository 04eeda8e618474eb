import { useTranslation } from 'react-i18next';

import { useReportError } from './useReportError';
import { useAdapters } from '../../store/services';

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const reportError = useReportError();
  const { links } = useAdapters();
  return url => {
    links.openUrl(url).catch(error => reportError('openUrl', error, t('common.linkFailed')));
  };
}

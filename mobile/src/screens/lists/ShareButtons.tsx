import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, showToast } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import { formatShareText } from '../../domain/lists/formatPaint';
import { useAdapters } from '../../store/storeContext';

interface ShareButtonsProps {
  title: string;
  paints: readonly Paint[];
}

export function ShareButtons({ title, paints }: ShareButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const isDisabled = paints.length === 0;

  function reportFailure(): void {
    showToast(t('lists.shareFailed'), { isError: true });
  }

  function shareMessage(): void {
    sharing.shareMessage(formatShareText(paints)).catch(reportFailure);
  }

  function shareFile(): void {
    const text = formatShareText(paints);
    sharing
      .shareTextFile({ fileName: `${title}.txt`, mimeType: 'text/plain', text })
      .catch(reportFailure);
  }

  return (
    <>
      <IconButton
        icon={MessageCircle}
        label={t('lists.sendAsMessage')}
        isDisabled={isDisabled}
        onPress={shareMessage}
      />
      <IconButton
        icon={Share}
        label={t('lists.share')}
        isDisabled={isDisabled}
        onPress={shareFile}
      />
    </>
  );
}

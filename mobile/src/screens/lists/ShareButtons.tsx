import { compact } from 'es-toolkit';
import List from 'lucide-react-native/icons/list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatToBuyDetails } from './toBuy/useFormatToBuyDetails';
import { ActionSheet, IconButton } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import { formatShareText } from '../../domain/lists/formatPaint';
import { getListedPaintIds, type PaintListSource } from '../../domain/lists/paintListSource';
import { useAttributeLabel } from '../../hooks/catalog/useAttributeLabel';
import { useReportError } from '../../hooks/device/useReportError';
import { useLanguage } from '../../hooks/localization/useLanguage';
import { useAccountServices, useAdapters } from '../../store/services';

interface ShareButtonsProps {
  title: string;
  source: PaintListSource;
  allPaints: readonly Paint[];
  visiblePaints: readonly Paint[];
}

interface ShareButtonProps extends ShareButtonsProps {
  format: 'message' | 'file';
}

/** Asks which paints to send while a filter shows only a part of the list. */
function ShareButton({
  format,
  title,
  source,
  allPaints,
  visiblePaints,
}: ShareButtonProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const reportError = useReportError();
  const { sharing } = useAdapters();
  const getAttributeLabel = useAttributeLabel();
  const formatToBuyDetails = useFormatToBuyDetails();
  const { store } = useAccountServices().inventory;
  const [isChoosing, setIsChoosing] = useState(false);
  const isFile = format === 'file';
  const isPartlyVisible = visiblePaints.length > 0 && visiblePaints.length < allPaints.length;
  const label = t(isFile ? 'lists.share' : 'lists.sendAsMessage');

  function formatText(shownPaints: readonly Paint[]): string {
    // A paint that just left the list is still shown for a moment.
    const listedIds = new Set(getListedPaintIds(store.getState().inventory, source));
    const paints = shownPaints.filter(paint => listedIds.has(paint.id));
    const hasSupplies = shownPaints === allPaints;
    const details = source.kind === 'toBuy' ? formatToBuyDetails(paints, { hasSupplies }) : [];
    return compact([formatShareText(paints, language, getAttributeLabel), ...details]).join('\n\n');
  }

  function sharePaints(paints: readonly Paint[]): void {
    const text = formatText(paints);
    const request = isFile
      ? sharing.shareTextFile({ fileName: `${title}.txt`, mimeType: 'text/plain', text })
      : sharing.shareMessage(text);
    request.catch(error => reportError('shareList', error, t('lists.shareFailed')));
  }

  const scopes = [
    { icon: List, label: t('lists.shareAll'), paints: allPaints },
    { icon: ListFilter, label: t('lists.shareVisible'), paints: visiblePaints },
  ];
  return (
    <>
      <IconButton
        icon={isFile ? Share : MessageCircle}
        label={label}
        onPress={() => (isPartlyVisible ? setIsChoosing(true) : sharePaints(allPaints))}
      />
      <ActionSheet
        isVisible={isChoosing}
        title={label}
        actions={scopes.map(({ paints, ...scope }) => ({
          ...scope,
          description: t('common.paintCount', { count: paints.length }),
          onPress: () => sharePaints(paints),
        }))}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

export function ShareButtons(props: ShareButtonsProps): ReactNode {
  return (
    <>
      <ShareButton {...props} format="message" />
      <ShareButton {...props} format="file" />
    </>
  );
}

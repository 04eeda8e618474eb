import { useTranslation } from 'react-i18next';

import { formatPaintTitle } from '../../domain/lists/formatPaint';
import type { CallOut } from '../../domain/models/callOut';
import { useLanguage } from '../../hooks/localization/useLanguage';

/** The result gives "XF-21 Sky" or "RLM 02", for example. */
export function useFormatCallOut(): (callOut: CallOut) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return ({ paints: [paint], standard }) =>
    paint ? formatPaintTitle(paint, language) : (standard ?? t('requiredPaints.unknownPaint'));
}

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '../joinMetadata';
import { PaintRow } from '../paint/PaintRow';
import type { SelectablePaintProps } from '../paint/usePaintPressHandlers';

/** A row for lists that mix types, where only the type distinguishes two paints of one name. */
export const PaintRowWithType = memo(function PaintRowWithType(
  props: SelectablePaintProps,
): ReactNode {
  const { t } = useTranslation();
  const { brand, type } = props.paint;
  return (
    <PaintRow
      {...props}
      metadata={joinMetadata([brand.name, type?.name ?? t('catalog.customPaint.badge')])}
    />
  );
});

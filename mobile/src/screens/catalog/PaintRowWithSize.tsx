import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '../../components/joinMetadata';
import { PaintRow } from '../../components/paint/PaintRow';
import type { SelectablePaintProps } from '../../components/paint/usePaintPressHandlers';
import { useCatalog } from '../../hooks/catalog/useCatalog';

/** Shows the volume of a paint that its type lists in several sizes. */
export const PaintRowWithSize = memo(function PaintRowWithSize(
  props: SelectablePaintProps,
): ReactNode {
  const { t } = useTranslation();
  const { brand, type, volumeMl } = props.paint;
  const sizeCount = useCatalog()
    .getVariants(props.paint)
    .filter(variant => variant.type === type).length;
  if (volumeMl === null || sizeCount < 2) return <PaintRow {...props} />;
  return (
    <PaintRow
      {...props}
      metadata={joinMetadata([t('catalog.detail.volume', { volumeMl }), brand.name])}
    />
  );
});

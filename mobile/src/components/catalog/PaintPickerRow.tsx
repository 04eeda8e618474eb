import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Paint } from '../../domain/catalog/paint';
import { useGroupState } from '../../hooks/inventory/useOwnership';
import { PaintRowLayout } from '../paint/PaintRowLayout';
import { Badge } from '../primitives';

interface PaintPickerRowProps {
  paint: Paint;
  /** undefined in a picker of a single paint. */
  isSelected: boolean | undefined;
  onPress: (paint: Paint) => void;
}

export const PaintPickerRow = memo(function PaintPickerRow({
  paint,
  isSelected,
  onPress,
}: PaintPickerRowProps): ReactNode {
  const { t } = useTranslation();
  const { owned } = useGroupState(paint);
  return (
    <PaintRowLayout
      paint={paint}
      accessory={owned && <Badge label={t('catalog.filter.owned')} tone="success" />}
      isSelected={isSelected}
      onPress={() => onPress(paint)}
    />
  );
});

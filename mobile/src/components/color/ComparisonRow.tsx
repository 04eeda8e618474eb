import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeltaEValue } from './DeltaEValue';
import type { AppearanceCategory, Paint } from '../../domain/catalog/paint';
import { joinMetadata } from '../joinMetadata';
import { PaintRow } from '../paint/PaintRow';
import { ComparisonSwatch } from '../paint/Swatch';

interface ComparisonRowProps {
  /** A Paint, or `{ hex }` for a plain color. */
  reference: { hex: string | null; appearanceCategory?: AppearanceCategory };
  paint: Paint;
  deltaE: number | null;
  /** A caveat, shown beside the note about a different appearanceCategory. */
  warning?: string;
  /** Defaults to both toggles; false leaves them out. */
  trailing?: ReactNode;
  /** Defaults to opening the paint's detail screen. */
  onPress?: (paint: Paint) => void;
}

/** A paint beside the color that it is compared with. */
export const ComparisonRow = memo(function ComparisonRow(props: ComparisonRowProps): ReactNode {
  const { reference, paint, deltaE, warning, trailing, onPress } = props;
  const { t } = useTranslation();
  const hasControls = trailing !== false;
  const difference = deltaE !== null && <DeltaEValue deltaE={deltaE} isInline={hasControls} />;

  function getCategoryWarning(): string | undefined {
    const referenceCategory = reference.appearanceCategory ?? 'opaque';
    if (paint.appearanceCategory === referenceCategory) return undefined;
    if (paint.appearanceCategory !== 'opaque')
      return t(`color.category.${paint.appearanceCategory}`);
    return referenceCategory === 'opaque'
      ? undefined
      : t(`color.lacksCategory.${referenceCategory}`);
  }

  return (
    <PaintRow
      paint={paint}
      leading={<ComparisonSwatch reference={reference} paint={paint} />}
      warning={joinMetadata([getCategoryWarning(), warning])}
      footer={hasControls && difference}
      accessory={!hasControls && difference}
      trailing={trailing}
      onPress={onPress}
    />
  );
});

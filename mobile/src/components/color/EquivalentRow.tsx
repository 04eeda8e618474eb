import { type ComponentProps, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonLine } from './ReasonLine';
import type { Equivalent } from '../../domain/equivalents/equivalent';
import { useGroupState } from '../../hooks/inventory/useOwnership';
import { PaintRow } from '../paint/PaintRow';
import { ComparisonSwatch } from '../paint/Swatch';
import { LocationLabel } from '../stock/LocationLabel';

interface EquivalentRowProps extends Pick<ComponentProps<typeof PaintRow>, 'trailing' | 'onPress'> {
  /** A Paint, or `{ hex }` for a standard. */
  reference: ComponentProps<typeof ComparisonSwatch>['reference'];
  equivalent: Equivalent;
}

/** A paint beside the one that it replaces, with the reason. An owned paint shows its stock. */
export const EquivalentRow = memo(function EquivalentRow(props: EquivalentRowProps): ReactNode {
  const { reference, equivalent, ...rowProps } = props;
  const { t } = useTranslation();
  const { paint } = equivalent;
  const { isLowStock } = useGroupState(paint);
  return (
    <PaintRow
      {...rowProps}
      paint={paint}
      leading={<ComparisonSwatch reference={reference} paint={paint} />}
      warning={isLowStock ? t('stock.runningLow') : undefined}
      footer={
        <ReasonLine equivalent={equivalent}>
          <LocationLabel paint={paint} />
        </ReasonLine>
      }
    />
  );
});

import { memo, type ReactNode } from 'react';

import { PaintRowLayout, type PaintRowLayoutProps } from './PaintRowLayout';
import { PaintToggles } from './PaintToggles';
import { type SelectablePaintProps, usePaintPressHandlers } from './usePaintPressHandlers';

type PaintRowProps = SelectablePaintProps &
  Pick<
    PaintRowLayoutProps,
    'leading' | 'note' | 'warning' | 'showsLocation' | 'footer' | 'accessory' | 'trailing'
  >;

/** The paint row with its toggles. Only the toggles subscribe to the paint's state. */
export const PaintRow = memo(function PaintRow(props: PaintRowProps): ReactNode {
  const { paint, isSelected, leading, note, warning, showsLocation, footer, accessory, trailing } =
    props;
  const pressHandlers = usePaintPressHandlers(props);
  return (
    <PaintRowLayout
      {...pressHandlers}
      paint={paint}
      isSelected={isSelected}
      leading={leading}
      note={note}
      warning={warning}
      showsLocation={showsLocation}
      footer={footer}
      accessory={accessory}
      trailing={isSelected === undefined && (trailing ?? <PaintToggles paint={paint} />)}
    />
  );
});

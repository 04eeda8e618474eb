import { memo, type ReactNode } from 'react';

import { PaintMetadata } from './PaintMetadata';
import { PaintRowLayout, type PaintRowLayoutProps } from './PaintRowLayout';
import { PaintToggles } from './PaintToggles';
import { type SelectablePaintProps, usePaintPressHandlers } from './usePaintPressHandlers';

type PaintRowProps = SelectablePaintProps &
  Pick<PaintRowLayoutProps, 'leading' | 'metadata' | 'accessory' | 'trailing'>;

/** The paint row with its toggles. Only the toggles subscribe to the paint's state. */
export const PaintRow = memo(function PaintRow(props: PaintRowProps): ReactNode {
  const { paint, isSelected, leading, metadata, accessory, trailing } = props;
  const pressHandlers = usePaintPressHandlers(props);
  const isTextMetadata = metadata === undefined || typeof metadata === 'string';
  return (
    <PaintRowLayout
      {...pressHandlers}
      paint={paint}
      isSelected={isSelected}
      leading={leading}
      metadata={isTextMetadata ? <PaintMetadata paint={paint} text={metadata} /> : metadata}
      accessory={accessory}
      trailing={isSelected === undefined && (trailing ?? <PaintToggles paint={paint} />)}
    />
  );
});

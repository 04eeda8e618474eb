import { useTranslation } from 'react-i18next';

import type { Paint } from '../../../domain/catalog/paint';
import { formatPaintTitle } from '../../../domain/lists/formatPaint';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { usePaint } from '../../../hooks/catalog/usePaints';
import type { MixTarget } from '../../../routes/appRoutes';

interface TargetColor {
  name: string;
  description: string;
  hex: string | null;
  paint?: Paint;
}

export function useTargetColor(target: MixTarget | undefined): TargetColor | undefined {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const paint = usePaint(target?.kind === 'paint' ? target.paintId : undefined);

  if (target?.kind === 'color') {
    return { name: target.hex, description: t('color.mix.pickedColor'), hex: target.hex };
  }
  if (target?.kind === 'standard') {
    const hex = catalog.getStandardHex(target.standard);
    return { name: target.standard, description: t('color.mix.standardColor'), hex };
  }
  return (
    paint && { name: formatPaintTitle(paint), description: paint.brand.name, hex: paint.hex, paint }
  );
}

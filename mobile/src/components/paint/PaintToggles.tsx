import Check from 'lucide-react-native/icons/check';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Paint } from '../../domain/catalog/paint';
import { formatPaintTitle } from '../../domain/lists/formatPaint';
import { usePaintActions } from '../../hooks/inventory/usePaintActions';
import { IconButton } from '../primitives';

interface ToggleProps {
  paint: Paint;
}

export function OwnedToggle({ paint }: ToggleProps): ReactNode {
  const { t } = useTranslation();
  const { owned, setOwned } = usePaintActions(paint);
  return (
    <IconButton
      icon={Check}
      label={t('paint.ownedToggle', { paint: formatPaintTitle(paint) })}
      variant={owned ? 'primary' : 'tonal'}
      isChecked={owned}
      onPress={() => setOwned(!owned)}
    />
  );
}

export function ToBuyToggle({ paint }: ToggleProps): ReactNode {
  const { t } = useTranslation();
  const { toBuy, setToBuy } = usePaintActions(paint);
  return (
    <IconButton
      icon={ShoppingCart}
      label={t('paint.toBuyToggle', { paint: formatPaintTitle(paint) })}
      variant={toBuy ? 'accent' : 'tonal'}
      isChecked={toBuy}
      onPress={() => setToBuy(!toBuy)}
    />
  );
}

export function PaintToggles({ paint }: ToggleProps): ReactNode {
  return (
    <>
      <ToBuyToggle paint={paint} />
      <OwnedToggle paint={paint} />
    </>
  );
}

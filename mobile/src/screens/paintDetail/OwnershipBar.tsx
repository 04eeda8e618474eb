import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, useIsLargeText } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import { usePaintActions } from '../../hooks/inventory/usePaintActions';

export function OwnershipBar({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const { owned, toBuy, setOwned, setToBuy } = usePaintActions(paint);
  const hasIcons = !useIsLargeText();
  const ownedIcon = owned ? CircleCheck : Check;
  return (
    <ActionBar isRow>
      <Button
        label={t(toBuy ? 'catalog.detail.onToBuy' : 'catalog.detail.toBuy')}
        icon={hasIcons ? ShoppingCart : undefined}
        variant={toBuy ? 'accent' : 'secondary'}
        flex={3}
        isChecked={toBuy}
        onPress={() => setToBuy(!toBuy)}
      />
      <Button
        label={t(owned ? 'catalog.detail.owned' : 'catalog.detail.own')}
        icon={hasIcons ? ownedIcon : undefined}
        variant={owned ? 'success' : 'primary'}
        flex={4}
        isChecked={owned}
        onPress={() => setOwned(!owned)}
      />
    </ActionBar>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components/primitives';

interface WishlistSwitchProps {
  value: boolean;
  onChange: (isOnWishlist: boolean) => void;
}

export function WishlistSwitch(props: WishlistSwitchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchRow
      {...props}
      label={t('models.wishlist.switch')}
      description={t('models.wishlist.description')}
    />
  );
}

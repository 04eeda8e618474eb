import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconTile,
  ListRow,
  SettingsGroup,
  useIsNarrowLayout,
} from '../../components/primitives';
import { useEntitlementSummary } from '../../hooks/account/useEntitlementSummary';
import { useOpenUrl } from '../../hooks/device/useOpenUrl';
import { useFormatters } from '../../hooks/localization/useFormatters';
import { useAppNavigation } from '../../routes/appRoutes';
import { useAdapters } from '../../store/services';

const TILE_BY_STATUS = {
  trial: { icon: Hourglass, tone: 'accent' },
  active: { icon: BadgeCheck, tone: 'success' },
  unconfirmed: { icon: CloudOff, tone: 'accent' },
  expired: { icon: LockKeyhole, tone: 'warning' },
} as const;

function SubscriptionButton({ isSubscribed }: { isSubscribed: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { billing } = useAdapters();
  const openUrl = useOpenUrl();
  return isSubscribed ? (
    <Button
      label={t('settings.subscription.manage')}
      variant="secondary"
      size="small"
      onPress={() => openUrl(billing.manageSubscriptionUrl)}
    />
  ) : (
    <Button
      label={t('subscription.subscribe')}
      size="small"
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

export function SubscriptionCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const entitlement = useEntitlementSummary();
  if (entitlement === null) return null;
  const { trialDaysLeft, expiresAt } = entitlement;
  const status = entitlement.isRenewalUnconfirmed ? 'unconfirmed' : entitlement.status;

  function getDescription(): string {
    if (status === 'trial') return t('settings.subscription.daysLeft', { count: trialDaysLeft });
    if (status === 'unconfirmed') return t('subscription.renewalCheckTitle');
    if (status === 'expired' || expiresAt === null) return t('settings.subscription.readOnly');
    return t('settings.subscription.paidUntil', { date: formatDate(expiresAt) });
  }

  return (
    <SettingsGroup>
      <ListRow
        leading={!isNarrow && <IconTile {...TILE_BY_STATUS[status]} isRound />}
        label={t(`settings.subscription.${status}`)}
        description={getDescription()}
        accessory={
          <SubscriptionButton isSubscribed={status === 'active' || status === 'unconfirmed'} />
        }
      />
    </SettingsGroup>
  );
}

import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DriveGate } from './DriveGate';
import { PaintLidRow } from './PaintLidRow';
import { SignInControls } from './SignInControls';
import { BenefitList } from '../../components/account/BenefitList';
import { IntroLayout } from '../../components/account/IntroLayout';
import type { OnboardingScreenProps } from '../../routes/onboardingRoutes';
import { useAdapters } from '../../store/services';

export function SignInScreen({ navigation }: OnboardingScreenProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const content = (
    <IntroLayout
      leading={navigation.canGoBack() ? 'back' : 'none'}
      illustration={<PaintLidRow />}
      title={t('onboarding.signIn.title')}
      message={t('onboarding.signIn.message')}
      footer={<SignInControls />}
    >
      <BenefitList
        benefits={[
          { icon: ShieldCheck, label: t('onboarding.signIn.restoreBenefit') },
          { icon: TabletSmartphone, label: t('onboarding.signIn.syncBenefit') },
          { icon: KeyRound, label: t('onboarding.signIn.passwordBenefit') },
        ]}
      />
    </IntroLayout>
  );
  // Google Drive can be checked only after sign-in.
  return device.platform === 'ios' ? <DriveGate>{content}</DriveGate> : content;
}

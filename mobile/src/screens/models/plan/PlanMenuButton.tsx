import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { CopyPlanSheet } from './CopyPlanSheet';
import { ActionSheet, Button } from '../../../components/primitives';
import type { Model } from '../../../domain/inventory/model';
import { useEditGuard } from '../../../hooks/account/useEditGuard';
import { useAppNavigation } from '../../../routes/appRoutes';

interface PlanMenuButtonProps {
  model: Model;
  /** undefined when the paints are already shown as steps. */
  onShowSteps: (() => void) | undefined;
  style: StyleProp<ViewStyle>;
}

export function PlanMenuButton({ model, onShowSteps, style }: PlanMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const guardEdit = useEditGuard();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isCopying, setIsCopying] = useState(false);
  const { id: modelId, requirements } = model;
  return (
    <>
      <Button
        label={t('plan.menu')}
        icon={ListChecks}
        variant="secondary"
        size="medium"
        onPress={guardEdit(() => setIsMenuVisible(true))}
        style={style}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={t('plan.title')}
        actions={[
          {
            icon: Plus,
            label: t('plan.addStep'),
            description: t('plan.stepDescription'),
            onPress: () => navigate('StepEditor', { modelId }),
          },
          onShowSteps !== undefined &&
            requirements.length > 0 && {
              icon: ListChecks,
              label: t('plan.showSteps'),
              onPress: onShowSteps,
            },
          requirements.length > 1 && {
            icon: ArrowUpDown,
            label: t('plan.reorder'),
            onPress: () => navigate('ReorderSteps', { modelId }),
          },
          { icon: Copy, label: t('plan.copy.title'), onPress: () => setIsCopying(true) },
        ]}
        onClose={() => setIsMenuVisible(false)}
      />
      {isCopying && <CopyPlanSheet modelId={modelId} onClose={() => setIsCopying(false)} />}
    </>
  );
}

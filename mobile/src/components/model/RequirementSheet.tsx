import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubstituteSheet } from './SubstituteSheet';
import { useFormatCallOut } from './useFormatCallOut';
import type { Paint } from '../../domain/catalog/paint';
import {
  hasChoice,
  MAX_USAGE_LENGTH,
  type PaintRequirement,
  type RequirementComponent,
} from '../../domain/inventory/paintRequirement';
import { type CallOut, getCallOut } from '../../domain/models/callOut';
import { resolveComponent } from '../../domain/models/readiness';
import type { StashIndex } from '../../domain/models/stashIndex';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import { usePreferredTypes } from '../../hooks/catalog/usePreferredTypes';
import { useTextValidator } from '../../hooks/localization/useTextValidator';
import { type MixTarget, useAppNavigation } from '../../routes/appRoutes';
import { ListRow, PromptDialog } from '../primitives';

interface RequirementSheetProps {
  /** The stored model to which a mix is saved; undefined in a form. */
  modelId: string | undefined;
  requirement: PaintRequirement;
  /** The component of requirement that the user tapped. */
  component: RequirementComponent;
  stash: StashIndex;
  /** Receives null to restore the call-out. */
  onSubstituteChange: (paint: Paint | null) => void;
  onUsageChange: (usage: string | null) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** undefined when the call-out's color is unknown. */
function getMixTarget(
  { paints: [paint], standard }: CallOut,
  stash: StashIndex,
): MixTarget | undefined {
  if (paint?.hex) return { kind: 'paint', paintId: paint.id };
  return standard && stash.getStandardHex(standard) ? { kind: 'standard', standard } : undefined;
}

export function RequirementSheet({
  modelId,
  requirement,
  component,
  stash,
  onSubstituteChange,
  onUsageChange,
  onRemove,
  onClose,
}: RequirementSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatCallOut = useFormatCallOut();
  const navigation = useAppNavigation();
  const guardEdit = useEditGuard();
  const validateUsage = useTextValidator({ maxLength: MAX_USAGE_LENGTH, isOptional: true });
  const preferredTypes = usePreferredTypes(stash.stashPaints);
  const [isEditingUsage, setIsEditingUsage] = useState(false);
  const callOut = getCallOut(component, stash);
  const isReplaced = hasChoice(component);
  const isMissing = resolveComponent(component, stash).status === 'missing';
  const isMix = requirement.components.length > 1;
  const mixTarget = getMixTarget(callOut, stash);

  if (isEditingUsage) {
    return (
      <PromptDialog
        isVisible
        icon={Tag}
        title={formatCallOut(callOut)}
        label={t('requiredPaints.usage')}
        placeholder={t('requiredPaints.usagePlaceholder')}
        initialValue={requirement.usage ?? ''}
        confirmLabel={t('common.save')}
        validate={validateUsage}
        onSubmit={usage => onUsageChange(usage || null)}
        onClose={onClose}
      />
    );
  }

  return (
    <SubstituteSheet
      component={component}
      types={preferredTypes}
      stash={stash}
      onChange={onSubstituteChange}
      onClose={onClose}
    >
      {isReplaced && (
        <ListRow
          icon={Undo2}
          label={t('requiredPaints.restoreCallOut')}
          hasChevron={false}
          onPress={() => onSubstituteChange(null)}
        />
      )}
      {(isMissing || isReplaced) && mixTarget && (
        <ListRow
          icon={FlaskConical}
          label={t('requiredPaints.mixFromStash')}
          onPress={() => {
            onClose();
            navigation.navigate('Mix', { target: mixTarget, modelId });
          }}
        />
      )}
      <ListRow
        icon={Tag}
        label={t('requiredPaints.usage')}
        value={requirement.usage ?? undefined}
        onPress={guardEdit(() => setIsEditingUsage(true))}
      />
      {modelId !== undefined && (
        <ListRow
          icon={ListChecks}
          label={t('plan.editStep')}
          description={t('plan.stepDescription')}
          onPress={() => {
            onClose();
            navigation.navigate('StepEditor', { modelId, stepId: requirement.id });
          }}
        />
      )}
      <ListRow
        isDestructive
        icon={Trash}
        label={t(isMix ? 'requiredPaints.removeMix' : 'requiredPaints.remove')}
        onPress={onRemove}
      />
    </SubstituteSheet>
  );
}

import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubstituteOptions } from './SubstituteOptions';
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
import { PaintPickerSheet } from '../catalog/PaintPickerSheet';
import { PaintRow } from '../paint/PaintRow';
import { Divider, ListRow, PromptDialog, Sheet } from '../primitives';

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
  const [view, setView] = useState<'actions' | 'usage' | 'picker'>('actions');
  const { paint, status } = resolveComponent(component, stash);
  const callOut = getCallOut(component, stash);
  const title = formatCallOut(callOut);
  const isReplaced = hasChoice(component);
  const isSettled = status === 'owned' && !isReplaced;
  const paints = callOut.paints.length === 0 && paint && !isReplaced ? [paint] : callOut.paints;
  const isMix = requirement.components.length > 1;
  const mixTarget = getMixTarget(callOut, stash);

  if (view === 'picker') {
    return (
      <PaintPickerSheet
        isVisible
        isSingle
        title={t('requiredPaints.forCallOut', { callOut: title })}
        onSelect={([chosenPaint]) => onSubstituteChange(chosenPaint!)}
        onClose={onClose}
      />
    );
  }
  if (view === 'usage') {
    return (
      <PromptDialog
        isVisible
        icon={Tag}
        title={title}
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
    <Sheet isVisible isPadded={false} title={title} onClose={onClose}>
      {paints.map(listedPaint => (
        <PaintRow key={listedPaint.id} paint={listedPaint} />
      ))}
      {!isSettled && (
        <SubstituteOptions
          component={component}
          types={preferredTypes}
          stash={stash}
          onChange={onSubstituteChange}
        />
      )}
      <Divider />
      <ListRow
        icon={Search}
        label={t('requiredPaints.chooseAnother')}
        onPress={guardEdit(() => setView('picker'))}
      />
      {isReplaced && (
        <ListRow
          icon={Undo2}
          label={t('requiredPaints.restoreCallOut')}
          hasChevron={false}
          onPress={() => onSubstituteChange(null)}
        />
      )}
      {!isSettled && mixTarget && (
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
        onPress={guardEdit(() => setView('usage'))}
      />
      <ListRow
        isDestructive
        icon={Trash}
        label={t(isMix ? 'requiredPaints.removeMix' : 'requiredPaints.remove')}
        onPress={onRemove}
      />
    </Sheet>
  );
}

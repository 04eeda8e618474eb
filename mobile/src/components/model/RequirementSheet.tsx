import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubstituteOptions } from './SubstituteOptions';
import { getPaintName } from '../../domain/catalog/paintNames';
import { MAX_USAGE_LENGTH, type PaintRequirement } from '../../domain/inventory/paintRequirement';
import { getAlternativePaints, type ResolvedComponent } from '../../domain/models/readiness';
import type { StashIndex } from '../../domain/models/stashIndex';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import { useLanguage } from '../../hooks/localization/useLanguage';
import { useTextValidator } from '../../hooks/localization/useTextValidator';
import { type MixTarget, useAppNavigation } from '../../routes/appRoutes';
import { PaintRow } from '../paint/PaintRow';
import { Divider, ListRow, PromptDialog, Sheet } from '../primitives';

interface RequirementSheetProps {
  /** The stored model to which a mix is saved; undefined in a form. */
  modelId: string | undefined;
  requirement: PaintRequirement;
  /** The component of requirement that the user tapped. */
  resolved: ResolvedComponent;
  stash: StashIndex;
  onSubstituteChange: (paintId: string | null) => void;
  onUsageChange: (usage: string | null) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** undefined when the component's color is unknown. */
function getMixTarget(
  { component, paint }: ResolvedComponent,
  stash: StashIndex,
): MixTarget | undefined {
  const { paintIds, standard } = component;
  if (paintIds.length === 0 && standard !== null && stash.getStandardHex(standard) !== null) {
    return { kind: 'standard', standard };
  }
  return paint?.hex ? { kind: 'paint', paintId: paint.id } : undefined;
}

export function RequirementSheet({
  modelId,
  requirement,
  resolved,
  stash,
  onSubstituteChange,
  onUsageChange,
  onRemove,
  onClose,
}: RequirementSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const guardEdit = useEditGuard();
  const validateUsage = useTextValidator({ maxLength: MAX_USAGE_LENGTH, isOptional: true });
  const [isEditingUsage, setIsEditingUsage] = useState(false);
  const { paint, status, component } = resolved;
  const paints = paint ? [paint, ...getAlternativePaints(resolved, stash)] : [];
  const paintName = paint && getPaintName(paint, language);
  const isMix = requirement.components.length > 1;
  const mixTarget = getMixTarget(resolved, stash);

  if (isEditingUsage) {
    return (
      <PromptDialog
        isVisible
        icon={Tag}
        title={paintName ?? t('requiredPaints.usage')}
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

  const title = component.paintIds.length === 0 ? component.standard : paintName;
  return (
    <Sheet
      isVisible
      isPadded={false}
      title={title ?? t('requiredPaints.unknownPaint')}
      onClose={onClose}
    >
      {paints.map(listedPaint => (
        <PaintRow key={listedPaint.id} paint={listedPaint} />
      ))}
      {status !== 'owned' && (
        <SubstituteOptions resolved={resolved} stash={stash} onChange={onSubstituteChange} />
      )}
      <Divider />
      {status === 'missing' && mixTarget && (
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
      <ListRow
        isDestructive
        icon={Trash}
        label={t(isMix ? 'requiredPaints.removeMix' : 'requiredPaints.remove')}
        onPress={onRemove}
      />
    </Sheet>
  );
}

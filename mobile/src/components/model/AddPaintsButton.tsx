import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Paint } from '../../domain/catalog/paint';
import { createComponent, type PaintRequirement } from '../../domain/inventory/paintRequirement';
import { appendRequirements } from '../../domain/models/requirementList';
import { isPlan } from '../../domain/plan/planParts';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import { useAdapters } from '../../store/services';
import { PaintPickerSheet } from '../catalog/PaintPickerSheet';
import { Button } from '../primitives';

interface AddPaintsButtonProps {
  requirements: readonly PaintRequirement[];
  onChange: (requirements: PaintRequirement[]) => void;
  style?: StyleProp<ViewStyle>;
}

export function AddPaintsButton({
  requirements,
  onChange,
  style,
}: AddPaintsButtonProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const guardEdit = useEditGuard();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function addPaints(paints: Paint[]): void {
    const additions = paints.map(paint => ({
      id: device.createUuid(),
      usage: null,
      components: [createComponent({ paintIds: [paint.id] })],
    }));
    // A plan can use one paint in several steps.
    onChange(
      isPlan(requirements)
        ? [...requirements, ...additions]
        : appendRequirements(requirements, additions),
    );
  }

  return (
    <>
      <Button
        label={t('lists.addPaints')}
        icon={Plus}
        variant="secondary"
        size="medium"
        onPress={guardEdit(() => setIsPickerVisible(true))}
        style={style}
      />
      <PaintPickerSheet
        isVisible={isPickerVisible}
        title={t('lists.addPaints')}
        onSelect={addPaints}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

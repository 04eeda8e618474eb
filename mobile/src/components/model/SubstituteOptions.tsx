import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SubstituteReason } from './SubstituteReason';
import type { Paint, PaintType } from '../../domain/catalog/paint';
import type { RequirementComponent } from '../../domain/inventory/paintRequirement';
import { getCallOut } from '../../domain/models/callOut';
import type { StashIndex } from '../../domain/models/stashIndex';
import { findSubstitutes } from '../../domain/models/substitutes';
import { usePurchasablePaints } from '../../hooks/catalog/usePurchasablePaints';
import { useModels } from '../../hooks/models/useModels';
import { spacing } from '../../theme/tokens.generated';
import { PaintRowLayout } from '../paint/PaintRowLayout';
import { ComparisonSwatch } from '../paint/Swatch';
import { Text } from '../primitives';

interface SubstituteOptionsProps {
  component: RequirementComponent;
  /** The types from which unowned paints are offered. */
  types: readonly PaintType[];
  stash: StashIndex;
  /** Receives null when the user deselects the current choice. */
  onChange: (paint: Paint | null) => void;
}

export function SubstituteOptions({
  component,
  types,
  stash,
  onChange,
}: SubstituteOptionsProps): ReactNode {
  const { t } = useTranslation();
  const models = useModels();
  const purchasablePaints = usePurchasablePaints(types);
  const substitutes = useMemo(
    () => findSubstitutes(component, purchasablePaints, models, stash),
    [component, models, purchasablePaints, stash],
  );
  const { color } = getCallOut(component, stash);

  return (
    <View style={styles.section}>
      <Text role="heading" variant="bodyStrong" style={styles.text}>
        {t('requiredPaints.substitutes.title')}
      </Text>
      {substitutes.length === 0 && (
        <Text color="tertiaryText" style={styles.text}>
          {t('requiredPaints.substitutes.none')}
        </Text>
      )}
      {substitutes.map(substitute => {
        const { paint } = substitute;
        const isSelected = substitute.source === 'currentChoice';
        return (
          <PaintRowLayout
            key={paint.id}
            paint={paint}
            leading={<ComparisonSwatch reference={color} paint={paint} />}
            footer={
              <SubstituteReason substitute={substitute}>
                <Text variant="metadata" color="secondaryText">
                  {t(`requiredPaints.substitutes.${stash.isOwned(paint) ? 'owned' : 'notOwned'}`)}
                </Text>
              </SubstituteReason>
            }
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? null : paint)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.md },
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});

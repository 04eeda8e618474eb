import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ResolvedComponent } from '../../domain/models/readiness';
import type { StashIndex } from '../../domain/models/stashIndex';
import { findSubstitutes, getTargetHex, type Substitute } from '../../domain/models/substitutes';
import { useAttributeLabel } from '../../hooks/catalog/useAttributeLabel';
import { useModels } from '../../hooks/models/useModels';
import { spacing } from '../../theme/tokens.generated';
import { DeltaEValue } from '../color/DeltaEValue';
import { joinMetadata } from '../joinMetadata';
import { PaintRowLayout } from '../paint/PaintRowLayout';
import { ComparisonSwatch } from '../paint/Swatch';
import { Text } from '../primitives';

interface SubstituteOptionsProps {
  resolved: ResolvedComponent;
  stash: StashIndex;
  /** Receives null when the user deselects the accepted substitute. */
  onChange: (paintId: string | null) => void;
}

export function SubstituteOptions({
  resolved,
  stash,
  onChange,
}: SubstituteOptionsProps): ReactNode {
  const { t } = useTranslation();
  const getAttributeLabel = useAttributeLabel();
  const models = useModels();
  const substitutes = findSubstitutes(resolved, stash, models);
  const reference = { ...resolved.paint, hex: getTargetHex(resolved, stash) };

  function describeReasons({ sharedStandard, isPreviousChoice }: Substitute): string {
    return joinMetadata([
      sharedStandard &&
        t('requiredPaints.substitutes.sharedStandard', { standard: sharedStandard }),
      isPreviousChoice && t('requiredPaints.substitutes.previousChoice'),
    ]);
  }

  function getBinderWarning({ paint, hasOtherBinder }: Substitute): string | undefined {
    if (!hasOtherBinder) return undefined;
    const binder = getAttributeLabel(`binder.${paint.binder}`);
    return t('requiredPaints.substitutes.otherBinder', { binder });
  }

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
        const { paint, deltaE } = substitute;
        const isSelected = paint.variantGroupId === resolved.substitute?.variantGroupId;
        return (
          <PaintRowLayout
            key={paint.id}
            paint={paint}
            leading={<ComparisonSwatch reference={reference} paint={paint} />}
            note={describeReasons(substitute)}
            warning={getBinderWarning(substitute)}
            accessory={deltaE !== null && <DeltaEValue deltaE={deltaE} />}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? null : paint.id)}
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

import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ComponentRow } from './ComponentRow';
import type { PaintRequirement } from '../../domain/inventory/paintRequirement';
import type { StashIndex } from '../../domain/models/stashIndex';
import { spacing } from '../../theme/tokens.generated';
import { joinMetadata } from '../joinMetadata';
import { Icon, Text } from '../primitives';

interface RequirementRowsProps {
  requirement: PaintRequirement;
  stash: StashIndex;
  onSelect: (componentIndex: number) => void;
}

/** One row for a single paint; a caption and one row for each paint of a mix. */
export function RequirementRows({ requirement, stash, onSelect }: RequirementRowsProps): ReactNode {
  const { t } = useTranslation();
  const { components, usage } = requirement;
  const isMix = components.length > 1;
  return (
    <>
      {isMix && (
        <View style={styles.caption}>
          <Icon icon={FlaskConical} size={16} color="secondaryText" />
          <Text variant="label" color="secondaryText" style={styles.captionText}>
            {joinMetadata([t('requiredPaints.mix'), usage])}
          </Text>
        </View>
      )}
      {components.map((component, index) => (
        <ComponentRow
          key={index}
          component={component}
          stash={stash}
          detail={isMix ? t('color.mix.parts', { count: component.parts }) : usage}
          onPress={() => onSelect(index)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  captionText: { flex: 1 },
});

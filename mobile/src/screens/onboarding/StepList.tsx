import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/primitives';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface StepListProps {
  steps: { title?: string; message: string }[];
}

const MARKER_SIZE = 32;

/** Numbered steps joined by a line; the first is marked as current. */
export function StepList({ steps }: StepListProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {steps.map(({ title, message }, index) => (
        <View key={message} style={styles.step}>
          <View style={styles.track}>
            <View style={[styles.marker, index === 0 && styles.currentMarker]}>
              <Text variant="control" color={index === 0 ? 'onAccent' : 'text'}>
                {index + 1}
              </Text>
            </View>
            {index < steps.length - 1 && <View style={styles.line} />}
          </View>
          <View style={styles.body}>
            {title !== undefined && <Text variant="header">{title}</Text>}
            <Text color={title === undefined ? 'text' : 'secondaryText'}>{message}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  list: { paddingTop: spacing.md },
  step: { flexDirection: 'row', gap: spacing.lg },
  track: { alignItems: 'center' },
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  currentMarker: { backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.outline },
  body: { flex: 1, gap: spacing.xs, paddingTop: 5, paddingBottom: spacing.xl },
}));

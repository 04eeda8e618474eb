import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';
import type { Tone } from './tones';
import { createThemedStyles } from '../../theme/createThemedStyles';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  icon,
  tone = 'accent',
  onClose,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.heading}>
              {icon && <IconTile icon={icon} tone={tone} size={54} isRound />}
              <Text role="heading" variant="subtitle" align="center">
                {title}
              </Text>
              {message !== undefined && (
                <Text color="secondaryText" align="center">
                  {message}
                </Text>
              )}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    marginVertical: spacing.xxxl,
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  content: { gap: 20, padding: spacing.xl },
  heading: { alignItems: 'center', gap: 10 },
}));

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ToastOptions {
  onUndo?: () => void;
  /** A button other than Undo. */
  action?: ButtonAction;
  isError?: boolean;
}

interface ToastPillProps extends ToastOptions {
  message: string;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
// Clears both the tab bar and an ActionBar.
const BOTTOM_OFFSET = 86;

const TOAST_CONFIG: ToastConfig = {
  pill: ({ isVisible, props }) => isVisible && <ToastPill {...props} />,
};

export function showToast(message: string, options: ToastOptions = {}): void {
  const needsAttention = options.onUndo ?? options.action ?? options.isError;
  Toast.show({
    props: { message, ...options } satisfies ToastPillProps,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

function ToastPill({ message, onUndo, action, isError = false }: ToastPillProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const button = onUndo ? { label: t('common.undo'), onPress: onUndo } : action;
  return (
    <View role="status" style={styles.pill}>
      {isError && <Icon icon={CircleAlert} size={18} color="errorText" />}
      <Text variant="control" weight={400} style={styles.message}>
        {message}
      </Text>
      {button && (
        <Button
          label={button.label}
          variant="text"
          size="small"
          onPress={() => {
            hideToast();
            button.onPress();
          }}
          style={styles.button}
        />
      )}
    </View>
  );
}

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="pill"
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  pill: {
    width: '92%',
    maxWidth: 480,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 18,
    paddingRight: spacing.xs,
    backgroundColor: colors.raisedSurface,
    borderColor: colors.divider,
    borderRadius: radii.sheet,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.sm },
  button: { maxWidth: '45%' },
}));

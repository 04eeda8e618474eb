import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { spacing } from '../../theme/tokens.generated';

export interface DialogButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Two equal buttons, which stack when a label does not fit in half of the width. */
export function DialogButtons({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  onClose,
}: DialogButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={onClose}
        style={styles.button}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});

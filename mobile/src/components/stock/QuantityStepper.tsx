import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Paint } from '../../domain/catalog/paint';
import { getPaintName } from '../../domain/catalog/paintNames';
import { MAX_QUANTITY } from '../../domain/inventory/stock';
import { useUpdateStock } from '../../hooks/inventory/useUpdateStock';
import { useLanguage } from '../../hooks/localization/useLanguage';
import { usePaintState } from '../../store/services';
import { announceText, IconButton, Text } from '../primitives';

interface QuantityStepperProps {
  paint: Paint;
  /** Called for a decrease from 1. Without it, 1 is the minimum. */
  onRemove?: () => void;
}

export function QuantityStepper({ paint, onRemove }: QuantityStepperProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { quantity } = usePaintState(paint.id);
  const updateStock = useUpdateStock(paint.id);

  async function changeQuantity(newQuantity: number): Promise<void> {
    if (await updateStock({ quantity: newQuantity })) announceText(String(newQuantity));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        variant="tonal"
        label={t('stock.decrease', { name: getPaintName(paint, language) })}
        isDisabled={quantity <= 1 && !onRemove}
        onPress={() => (quantity > 1 ? changeQuantity(quantity - 1) : onRemove?.())}
      />
      <Text variant="header" align="center" isTabular style={styles.quantity}>
        {quantity}
      </Text>
      <IconButton
        icon={Plus}
        variant="tonal"
        label={t('stock.increase', { name: getPaintName(paint, language) })}
        isDisabled={quantity >= MAX_QUANTITY}
        onPress={() => changeQuantity(quantity + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch targets from adding to the height of a list row.
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -8 },
  quantity: { minWidth: 22 },
});

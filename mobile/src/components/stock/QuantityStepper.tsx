import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Paint } from '../../domain/catalog/paint';
import { MAX_QUANTITY } from '../../domain/inventory/stock';
import { useUpdateStock } from '../../hooks/useUpdateStock';
import { usePaintState } from '../../store/inventoryStore';
import { IconButton, Text } from '../primitives';

interface QuantityStepperProps {
  paint: Paint;
  /** Called for a decrease from 1. Without it, 1 is the minimum. */
  onRemove?: () => void;
}

export function QuantityStepper({ paint, onRemove }: QuantityStepperProps): ReactNode {
  const { t } = useTranslation();
  const { quantity } = usePaintState(paint.id);
  const updateStock = useUpdateStock(paint.id);
  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        variant="tonal"
        label={t('stock.decrease', { name: paint.name })}
        isDisabled={quantity <= 1 && !onRemove}
        onPress={() => (quantity > 1 ? updateStock({ quantity: quantity - 1 }) : onRemove?.())}
      />
      <Text variant="header" align="center" isTabular aria-live="polite" style={styles.quantity}>
        {quantity}
      </Text>
      <IconButton
        icon={Plus}
        variant="tonal"
        label={t('stock.increase', { name: paint.name })}
        isDisabled={quantity >= MAX_QUANTITY}
        onPress={() => updateStock({ quantity: quantity + 1 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch targets from adding to the height of a list row.
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -8 },
  quantity: { minWidth: 22 },
});

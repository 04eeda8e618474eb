import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityStepper } from './QuantityStepper';
import type { Paint } from '../../domain/catalog/paint';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useUpdateStock } from '../../hooks/inventory/useUpdateStock';
import { usePaintState } from '../../store/services';
import { IconTile, ListRow, RowGroup, SwitchRow } from '../primitives';

interface StockRowsProps {
  paint: Paint;
  onEditLocation: () => void;
}

export function StockRows({ paint, onEditLocation }: StockRowsProps): ReactNode {
  const { t } = useTranslation();
  const { toBuy, isLowStock, storageLocation } = usePaintState(paint.id);
  const guardEdit = useEditGuard();
  const dispatchEdit = useDispatchEdit();
  const updateStock = useUpdateStock(paint.id);

  return (
    <RowGroup>
      <ListRow label={t('stock.quantity')} trailing={<QuantityStepper paint={paint} />} />
      <SwitchRow
        label={t('stock.runningLow')}
        description={isLowStock && toBuy ? t('stock.onToBuy') : undefined}
        value={isLowStock}
        onChange={value => updateStock({ isLowStock: value })}
      />
      {isLowStock && !toBuy && (
        <ListRow
          label={t('stock.restock')}
          description={t('stock.restockHint')}
          leading={<IconTile icon={ShoppingCart} tone="accent" />}
          hasChevron={false}
          onPress={() =>
            dispatchEdit({ type: 'setPaintsToBuy', paintIds: [paint.id], toBuy: true })
          }
        />
      )}
      <ListRow
        label={t('stock.location')}
        value={storageLocation ?? t('stock.noLocation')}
        onPress={guardEdit(onEditLocation)}
      />
    </RowGroup>
  );
}

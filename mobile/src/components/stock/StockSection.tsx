import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationSheet } from './LocationSheet';
import { StockRows } from './StockRows';
import type { Paint } from '../../domain/catalog/paint';
import type { Inventory } from '../../domain/inventory/inventory';
import { planLocationEdits } from '../../domain/ownership/locations';
import { selectOwnership } from '../../domain/ownership/ownership';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useGroupState } from '../../hooks/inventory/useOwnership';
import { Section } from '../primitives';

/** Renders nothing for a paint that is not owned. */
export function StockSection({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const dispatchEdit = useDispatchEdit();
  const { owned, storageLocation } = useGroupState(paint);
  const [isEditingLocation, setIsEditingLocation] = useState(false);
  const closeSheet = (): void => setIsEditingLocation(false);
  if (!owned) return null;

  async function saveLocation(location: string | null, initialInventory: Inventory): Promise<void> {
    const ownership = selectOwnership(catalog, initialInventory);
    const isUnchanged = location === ownership.getGroupState(paint).storageLocation;
    if (isUnchanged || (await dispatchEdit(planLocationEdits(ownership, [paint], location)))) {
      closeSheet();
    }
  }

  return (
    <Section title={t('stock.title')}>
      <StockRows paint={paint} onEditLocation={() => setIsEditingLocation(true)} />
      <LocationSheet
        isVisible={isEditingLocation}
        title={t('stock.locationQuestion')}
        initialLocation={storageLocation}
        onSubmit={saveLocation}
        onClose={closeSheet}
      />
    </Section>
  );
}

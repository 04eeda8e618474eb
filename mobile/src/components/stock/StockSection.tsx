import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationForm } from './LocationForm';
import { StockRows } from './StockRows';
import type { Paint } from '../../domain/catalog/paint';
import { useGroupState } from '../../hooks/inventory/useOwnership';
import { Section, Sheet } from '../primitives';

/** Renders nothing for a paint that is not owned. */
export function StockSection({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const { owned } = useGroupState(paint);
  const [isEditingLocation, setIsEditingLocation] = useState(false);
  const closeSheet = (): void => setIsEditingLocation(false);
  if (!owned) return null;

  return (
    <Section title={t('stock.title')}>
      <StockRows paint={paint} onEditLocation={() => setIsEditingLocation(true)} />
      <Sheet isVisible={isEditingLocation} title={t('stock.locationQuestion')} onClose={closeSheet}>
        <LocationForm paint={paint} onSaved={closeSheet} />
      </Sheet>
    </Section>
  );
}

import { useState, type ReactNode } from 'react';

import { LocationForm } from './LocationForm';
import { StockRows } from './StockRows';
import type { Paint } from '../../domain/catalog/paint';
import { formatPaintTitle } from '../../domain/lists/formatPaint';
import { Sheet } from '../primitives';

interface StockSheetProps {
  paint: Paint;
  isVisible: boolean;
  onClose: () => void;
}

function StockEditor({ paint }: { paint: Paint }): ReactNode {
  const [isEditingLocation, setIsEditingLocation] = useState(false);
  return isEditingLocation ? (
    <LocationForm paintId={paint.id} onSaved={() => setIsEditingLocation(false)} />
  ) : (
    <StockRows paint={paint} onEditLocation={() => setIsEditingLocation(true)} />
  );
}

export function StockSheet({ paint, ...sheetProps }: StockSheetProps): ReactNode {
  return (
    <Sheet title={formatPaintTitle(paint)} {...sheetProps}>
      <StockEditor paint={paint} />
    </Sheet>
  );
}

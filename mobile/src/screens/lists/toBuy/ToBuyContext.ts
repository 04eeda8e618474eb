import { createContext } from 'react';

import type { Paint } from '../../../domain/catalog/paint';
import type { PurchaseOptions } from '../../../domain/lists/purchaseOptions';
import type { ModelsByPaint } from '../../../domain/models/paintUsage';

interface ToBuyContextValue {
  getModelsNeedingPaint: ModelsByPaint;
  /** undefined until the first search has ended. */
  optionsByPaint: ReadonlyMap<Paint, PurchaseOptions> | undefined;
  openSheet: (paint: Paint) => void;
}

export const ToBuyContext = createContext<ToBuyContextValue | null>(null);

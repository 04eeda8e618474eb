import { useDispatchEdit } from './useDispatchEdit';
import type { Stock } from '../../domain/inventory/stock';

/** previous has the values that the user saw when a form opened. */
type UpdateStock = (changes: Partial<Stock>, previous?: Partial<Stock>) => Promise<boolean>;

export function useUpdateStock(paintId: string): UpdateStock {
  const dispatchEdit = useDispatchEdit();
  return (changes, previous = {}) =>
    dispatchEdit({ type: 'updatePaintStock', paintIds: [paintId], changes, previous });
}

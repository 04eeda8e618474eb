import { useDispatchEdit } from './useDispatchEdit';
import type { Stock } from '../../domain/inventory/stock';

export function useUpdateStock(paintId: string): (changes: Partial<Stock>) => Promise<boolean> {
  const dispatchEdit = useDispatchEdit();
  return changes => dispatchEdit({ type: 'updatePaintStock', paintIds: [paintId], changes });
}

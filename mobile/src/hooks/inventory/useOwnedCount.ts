import { useOwnershipSelector } from './useOwnership';
import type { Paint } from '../../domain/catalog/paint';

export function useOwnedCount(paints: readonly Paint[]): number {
  return useOwnershipSelector(({ isOwned }) => paints.filter(isOwned).length);
}

import { roundDeltaE } from '../../domain/color/deltaE';
import { useFormatters } from '../../hooks/localization/useFormatters';

export function useFormatDeltaE(): (deltaE: number) => string {
  const { formatNumber } = useFormatters();
  return deltaE => formatNumber(roundDeltaE(deltaE), 1);
}

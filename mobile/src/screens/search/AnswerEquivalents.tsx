import type { ReactNode } from 'react';

import { OwnedEquivalents } from '../../components/color/OwnedEquivalents';
import type { Paint } from '../../domain/catalog/paint';
import { useOwnedCount } from '../../hooks/inventory/useOwnedCount';

/** What the user owns instead of paints, if those are one color, as XF-60 acrylic and enamel are. */
export function AnswerEquivalents({ paints }: { paints: readonly Paint[] }): ReactNode {
  const ownedCount = useOwnedCount(paints);
  const [paint, ...otherPaints] = paints;
  if (!paint || ownedCount > 0) return null;
  const isOneColor = otherPaints.every(
    ({ brand, code, variantGroupId }) =>
      paint.sameColorIds.includes(variantGroupId) || (brand === paint.brand && code === paint.code),
  );
  return isOneColor && <OwnedEquivalents paint={paint} />;
}

import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchSection } from './MatchSection';
import type { Paint } from '../../domain/catalog/paint';
import { hasColor } from '../../domain/color/coloredPaint';
import { findClosestStashPaint } from '../../domain/color/similarPaints';
import { useStashPaints } from '../../hooks/catalog/usePaints';

/** Renders nothing when paint has no color or the stash has no other colored paint. */
export function ClosestInStash({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const stashPaints = useStashPaints();
  const match = useMemo(
    () => (hasColor(paint) ? findClosestStashPaint(paint, stashPaints) : undefined),
    [paint, stashPaints],
  );
  if (!match) return null;
  return (
    <MatchSection
      title={t('color.closestInStash')}
      reference={paint}
      matches={[match]}
      trailing={false}
    />
  );
}

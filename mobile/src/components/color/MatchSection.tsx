import type { ComponentProps, ReactNode } from 'react';

import type { PaintMatch } from '../../domain/color/paintMatch';
import { RowGroup, Section } from '../primitives';
import { ComparisonRow } from './ComparisonRow';

interface MatchSectionProps extends Pick<
  ComponentProps<typeof ComparisonRow>,
  'reference' | 'trailing'
> {
  title: string;
  matches: readonly PaintMatch[];
}

/** Renders nothing when matches is empty. */
export function MatchSection({ title, matches, ...rowProps }: MatchSectionProps): ReactNode {
  if (matches.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {matches.map(match => (
          <ComparisonRow key={match.paint.id} {...match} {...rowProps} />
        ))}
      </RowGroup>
    </Section>
  );
}

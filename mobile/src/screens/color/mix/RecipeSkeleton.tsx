import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PREVIEW_HEIGHTS } from './MixPreview';
import { RowGroup, Section, Skeleton, SkeletonRows } from '../../../components/primitives';

export function RecipeSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('color.mix.searching')}>
      <RowGroup>
        <Skeleton height={PREVIEW_HEIGHTS.featured} radius={0} />
        <SkeletonRows rowCount={3} />
      </RowGroup>
    </Section>
  );
}

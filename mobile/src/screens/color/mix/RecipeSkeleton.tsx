import type { ReactNode } from 'react';

import { PREVIEW_HEIGHTS } from './MixPreview';
import { RowGroup, Section, Skeleton, SkeletonRows } from '../../../components/primitives';
import { useTranslation } from '../../../i18n/TranslationProvider';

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

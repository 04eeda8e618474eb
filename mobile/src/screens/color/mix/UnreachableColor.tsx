import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { RecipeCard, type RecipeTarget } from './RecipeCard';
import { MatchSection } from '../../../components/color/MatchSection';
import { InlineMessage, Section } from '../../../components/primitives';
import type { Paint } from '../../../domain/catalog/paint';
import { convertHexToLab } from '../../../domain/color/convertColor';
import { findHelpfulPurchase } from '../../../domain/mix/findHelpfulPurchase';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { usePreferredTypes } from '../../../hooks/catalog/usePreferredTypes';
import { usePurchasablePaints } from '../../../hooks/catalog/usePurchasablePaints';
import { useSlicedTask } from '../../../hooks/tasks/useSlicedTask';

interface UnreachableColorProps extends RecipeTarget {
  ownedPaints: readonly Paint[];
}

export function UnreachableColor({ ownedPaints, ...target }: UnreachableColorProps): ReactNode {
  const { t } = useTranslation();
  const { targetHex } = target;
  const catalog = useCatalog();
  const preferredPaints = usePurchasablePaints(usePreferredTypes(ownedPaints));
  const findPurchase = useCallback(
    () =>
      findHelpfulPurchase(convertHexToLab(targetHex), {
        ownedPaints,
        preferredPaints,
        catalogPaints: catalog.getAllPaints(),
      }),
    [catalog, ownedPaints, preferredPaints, targetHex],
  );
  const purchase = useSlicedTask(findPurchase)?.purchase;

  return (
    <>
      <InlineMessage
        tone="warning"
        title={t('color.mix.unreachable.title')}
        message={t('color.mix.unreachable.message')}
      />
      {purchase && (
        <MatchSection
          title={t('color.mix.unreachable.purchase')}
          reference={{ hex: targetHex }}
          matches={[purchase]}
        />
      )}
      {purchase?.recipe && (
        <Section title={t('color.mix.unreachable.recipe')}>
          <RecipeCard recipe={purchase.recipe} {...target} />
        </Section>
      )}
    </>
  );
}

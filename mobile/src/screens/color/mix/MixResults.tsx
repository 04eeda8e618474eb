import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RecipeCard, type RecipeTarget } from './RecipeCard';
import { RecipeSkeleton } from './RecipeSkeleton';
import { useMixRecipes } from './useMixRecipes';
import { useBrowseCatalogAction } from '../../../components/catalog/useBrowseCatalogAction';
import { MatchSection } from '../../../components/color/MatchSection';
import { InlineMessage, Section } from '../../../components/primitives';
import { CollectionEmptyState } from '../../../components/sync/CollectionEmptyState';
import type { Paint } from '../../../domain/catalog/paint';
import { convertHexToLab } from '../../../domain/color/convertColor';
import { findSufficientPaints } from '../../../domain/mix/searchMixes';
import { useStashPaints } from '../../../hooks/catalog/usePaints';
import { Footnote } from '../Footnote';
import { UnreachableColor } from './UnreachableColor';
import { isMixable } from '../../../domain/mix/ingredientRules';

interface MixResultsProps extends RecipeTarget {
  /** Never an ingredient of its own mix. */
  targetPaint: Paint | undefined;
}

export function MixResults({ targetPaint, ...cardProps }: MixResultsProps): ReactNode {
  const { t } = useTranslation();
  const { targetHex } = cardProps;
  const browseCatalogAction = useBrowseCatalogAction();
  const stashPaints = useStashPaints();
  const paints = useMemo(
    () => stashPaints.filter(paint => paint.variantGroupId !== targetPaint?.variantGroupId),
    [stashPaints, targetPaint],
  );
  const recipes = useMixRecipes(paints, targetHex);
  if (!recipes) return <RecipeSkeleton />;

  const [bestRecipe, ...otherRecipes] = recipes;
  const sufficientPaints = findSufficientPaints(paints, convertHexToLab(targetHex), bestRecipe);
  if (!bestRecipe && sufficientPaints.length === 0) {
    return paints.filter(isMixable).length > 1 ? (
      <UnreachableColor ownedPaints={paints} {...cardProps} />
    ) : (
      <CollectionEmptyState
        title={t('color.mix.noRecipes.title')}
        message={t('color.mix.noRecipes.message')}
        action={browseCatalogAction}
      />
    );
  }
  return (
    <>
      {targetPaint && targetPaint.appearanceCategory !== 'opaque' && (
        <InlineMessage tone="warning" icon={Info} message={t('color.mix.opaqueOnly')} />
      )}
      <MatchSection
        title={t(bestRecipe ? 'color.mix.noMixNeeded' : 'color.closestInStash')}
        reference={targetPaint ?? { hex: targetHex }}
        matches={sufficientPaints}
        trailing={false}
      />
      {bestRecipe && (
        <Section title={t('color.mix.bestRecipe')}>
          <RecipeCard isFeatured recipe={bestRecipe} {...cardProps} />
          <Footnote>{t('color.mix.estimateNote')}</Footnote>
        </Section>
      )}
      {otherRecipes.length > 0 && (
        <Section title={t('color.mix.otherRecipes')}>
          {otherRecipes.map((recipe, rank) => (
            <RecipeCard key={rank} recipe={recipe} {...cardProps} />
          ))}
        </Section>
      )}
    </>
  );
}

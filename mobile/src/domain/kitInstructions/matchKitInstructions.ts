import { compact, sortBy, uniq, upperFirst } from 'es-toolkit';

import { extractUsage } from './extractUsage';
import type { KitReview, PaintQuestion } from './kitReview';
import { getPaintBrandOfKitMaker, matchComponent } from './matchComponent';
import type { InstructionComponent } from './parseInstructionComponent';
import { type InstructionLine, parseKitInstructions } from './parseKitInstructions';
import type { Brand, Paint } from '../catalog/paint';
import type { PaintMatcher } from '../import/matching/createPaintMatcher';
import type { MatchResult } from '../import/matching/decideMatch';
import { createComponent, MAX_USAGE_LENGTH } from '../inventory/paintRequirement';
import type { StashIndex } from '../models/stashIndex';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

interface MatchContext {
  brands: readonly Brand[];
  matcher: PaintMatcher;
  stash: StashIndex;
  kitMaker: string | null;
  createUuid: () => string;
}

export const MAX_INSTRUCTIONS_LENGTH = 5000;
const MAX_SUGGESTION_COUNT = 3;

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** 75% + 25% becomes 3 + 1. In "XF-2 + 10% XF-19" the paint without an amount is the other 90%. */
function convertToParts(components: readonly InstructionComponent[]): number[] {
  const statedTotal = components.reduce((total, { amount }) => total + (amount ?? 0), 0);
  const hasPercentages = components.some(({ isPercentage }) => isPercentage);
  const defaultAmount = hasPercentages ? Math.max(100 - statedTotal, 1) : 1;
  const amounts = components.map(({ amount }) => amount || defaultAmount);
  const divisor = amounts.reduce(getGreatestCommonDivisor);
  return amounts.map(amount => amount / divisor);
}

/** The first alternative is the one to buy, so the range that the user collects comes first. */
function getCertainPaints(matches: readonly MatchResult[], stash: StashIndex): Paint[] {
  const paints = matches.flatMap(match => (match.isCertain ? match.candidates : []));
  return sortBy(uniq(paints), [paint => -stash.countOwnedOfType(paint)]);
}

function matchLine(line: InstructionLine, context: MatchContext): KitReview {
  const requirementId = context.createUuid();
  const defaultBrandName = line.brandName ?? getPaintBrandOfKitMaker(context.kitMaker ?? '');
  const parts = convertToParts(line.components);
  const questions: PaintQuestion[] = [];
  const usages: string[] = [];

  const components = line.components.map((parsed, componentIndex) => {
    const { codes, standard, textSegments } = parsed;
    const matches = matchComponent(parsed, defaultBrandName, context.matcher);
    const paints = getCertainPaints(matches, context.stash);
    const isNameOnly = codes.length === 0 && standard === null;
    usages.push(extractUsage(isNameOnly ? textSegments.slice(1) : textSegments, paints));

    const hasKnownStandard = standard !== null && context.stash.selectPaintForStandard(standard);
    if (paints.length === 0 && !hasKnownStandard) {
      questions.push({
        requirementId,
        componentIndex,
        lineText: line.text,
        query: codes[0]?.code ?? standard ?? textSegments[0] ?? '',
        suggestions: uniq(matches.flatMap(match => match.candidates)).slice(
          0,
          MAX_SUGGESTION_COUNT,
        ),
      });
    }
    const paintIds = paints.map(paint => paint.id);
    return createComponent({ paintIds, standard, parts: parts[componentIndex] });
  });

  const usage = upperFirst(compact(usages).join(', ')).slice(0, MAX_USAGE_LENGTH) || null;
  return { requirements: [{ id: requirementId, usage, components }], questions };
}

/** Converts each line of a pasted paint list to a requirement; a doubtful paint is a question. */
export function* matchKitInstructions(text: string, context: MatchContext): SlicedTask<KitReview> {
  const brandNames = context.brands.flatMap(brand => [brand.name, ...brand.aliases]);
  const lines = parseKitInstructions(text, brandNames);
  const lineReviews: KitReview[] = [];
  for (const line of lines) {
    yield lineReviews.length / lines.length;
    lineReviews.push(matchLine(line, context));
  }
  return {
    requirements: lineReviews.flatMap(review => review.requirements),
    questions: lineReviews.flatMap(review => review.questions),
  };
}

import { compact, partition, uniq, upperFirst } from 'es-toolkit';

import { extractUsage } from './extractUsage';
import type { KitReview, PaintQuestion } from './kitReview';
import { getPaintBrandOfKitMaker } from './matchCodes';
import { type ComponentMatch, matchComponent } from './matchComponent';
import { type InstructionComponent, isNameOnly } from './parseInstructionComponent';
import { type InstructionLine, parseKitInstructions } from './parseKitInstructions';
import type { Brand, Paint } from '../catalog/paint';
import { hasCodeOrName, isCertain, type PaintMatcher } from '../import/matching/createPaintMatcher';
import {
  createComponent,
  MAX_USAGE_LENGTH,
  type PaintRequirement,
} from '../inventory/paintRequirement';
import type { StashIndex } from '../models/stashIndex';
import { splitWords } from '../paintText/normalize';
import type { Resolution } from '../paintText/resolution';
import { isColorWord, isFinishWord } from '../paintText/vocabulary';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

interface MatchContext {
  brands: readonly Brand[];
  matcher: PaintMatcher;
  stash: StashIndex;
  kitMaker: string | null;
  createUuid: () => string;
}

interface MatchedComponent extends InstructionComponent, ComponentMatch {
  /** The certain matches, in order of preference. */
  paints: Paint[];
}

interface MatchedLine {
  requirementId: string;
  text: string;
  components: MatchedComponent[];
}

export const MAX_INSTRUCTIONS_LENGTH = 5000;
const MAX_SUGGESTION_COUNT = 3;

/** The first alternative is the one to buy. */
function getCertainPaints(results: readonly Resolution[], stash: StashIndex): Paint[] {
  const paints = results.flatMap(result => (isCertain(result) ? result.paints : []));
  return uniq(paints).sort(stash.comparePurchases);
}

function* matchLine(line: InstructionLine, context: MatchContext): SlicedTask<MatchedLine> {
  const defaultBrandName = line.brandName ?? getPaintBrandOfKitMaker(context.kitMaker ?? '');
  const components: MatchedComponent[] = [];
  for (const component of line.components) {
    const match = yield* matchComponent(component, defaultBrandName, context.matcher);
    components.push({
      ...component,
      ...match,
      paints: getCertainPaints(match.results, context.stash),
    });
  }
  return { requirementId: context.createUuid(), text: line.text, components };
}

/**
 * A title or remark, such as "Paints required" or "Cockpit", has no code and is no paint's name.
 * In a list without codes, text that resembles a paint's name may be a misspelling of it.
 */
function isRemark(component: MatchedComponent, listHasCodes: boolean): boolean {
  const resemblesPaint = (result: Resolution): boolean =>
    listHasCodes ? hasCodeOrName(result) : result.status !== 'unknown';
  return (
    isNameOnly(component) &&
    !component.results.some(resemblesPaint) &&
    !component.textSegments
      .flatMap(splitWords)
      .some(word => isColorWord(word) || isFinishWord(word))
  );
}

function createRequirement({ requirementId, components }: MatchedLine): PaintRequirement {
  const usages = components.map(({ usageSegments, query, paints }) =>
    extractUsage(
      usageSegments.filter(segment => segment !== query),
      paints,
    ),
  );
  return {
    id: requirementId,
    usage: upperFirst(compact(usages).join(', ')).slice(0, MAX_USAGE_LENGTH) || null,
    components: components.map(({ paints, standard, parts }) =>
      createComponent({ paintIds: paints.map(paint => paint.id), standard, parts }),
    ),
  };
}

function createQuestions(line: MatchedLine, stash: StashIndex): PaintQuestion[] {
  return line.components.flatMap(({ paints, standard, query, results }, componentIndex) => {
    const hasKnownStandard = standard !== null && stash.selectPaintForStandard(standard);
    if (paints.length > 0 || hasKnownStandard) return [];
    const candidates = uniq(results.flatMap(result => result.paints));
    return {
      requirementId: line.requirementId,
      componentIndex,
      lineText: line.text,
      query,
      suggestions: candidates.slice(0, MAX_SUGGESTION_COUNT),
    };
  });
}

/** Converts each line of a pasted paint list to a requirement; an ambiguous paint is a question. */
export function* matchKitInstructions(text: string, context: MatchContext): SlicedTask<KitReview> {
  const brandNames = context.brands.flatMap(brand => [brand.name, ...brand.aliases]);
  const lines = parseKitInstructions(text, brandNames);
  const matchedLines: MatchedLine[] = [];
  for (const line of lines) matchedLines.push(yield* matchLine(line, context));
  const listHasCodes = lines.some(line => !line.components.every(isNameOnly));
  const [remarks, paintLines] = partition(matchedLines, line =>
    line.components.every(component => isRemark(component, listHasCodes)),
  );
  return {
    requirements: paintLines.map(createRequirement),
    questions: paintLines.flatMap(line => createQuestions(line, context.stash)),
    skippedTexts: uniq(
      remarks.map(line => line.components.flatMap(({ textSegments }) => textSegments).join(' ')),
    ),
  };
}

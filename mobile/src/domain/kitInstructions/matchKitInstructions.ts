import { sortBy, uniqBy, upperFirst } from 'es-toolkit';

import { extractUsage } from './extractUsage';
import type { InstructionComponent } from './parseInstructionComponent';
import type { InstructionLine } from './parseKitInstructions';
import type { Paint } from '../catalog/paint';
import type { PaintMatcher } from '../import/matching/createPaintMatcher';
import type { MatchResult } from '../import/matching/decideMatch';
import {
  createComponent,
  MAX_USAGE_LENGTH,
  type RequirementComponent,
} from '../inventory/paintRequirement';
import type { StashIndex } from '../models/stashIndex';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export interface MatchedComponent {
  /** Has neither paintIds nor a standard while the user has yet to choose the paint. */
  component: RequirementComponent;
  /** The certain matches, or else the paints to choose from. */
  candidates: Paint[];
}

export interface MatchedLine {
  text: string;
  usage: string | null;
  components: MatchedComponent[];
}

interface MatchContext {
  matcher: PaintMatcher;
  stash: StashIndex;
  kitMaker: string | null;
}

/** These makers print another company's paint numbers without naming that company. */
const PAINT_BRANDS_OF_KIT_MAKERS: [kitMaker: RegExp, paintBrand: string][] = [
  [/airfix|heller/i, 'Humbrol'],
  [/hasegawa|trumpeter|hobby ?boss|fujimi|aoshima|fine ?molds|dragon/i, 'Mr Color'],
];
const BARE_NUMBER = /^\d+$/;

function getPaintBrand(kitMaker: string): string {
  return PAINT_BRANDS_OF_KIT_MAKERS.find(([pattern]) => pattern.test(kitMaker))?.[1] ?? kitMaker;
}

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

function findMatches(
  { codes, standard, textSegments }: InstructionComponent,
  lineBrandName: string | null,
  { matcher, kitMaker }: MatchContext,
): MatchResult[] {
  const defaultBrandName = lineBrandName ?? getPaintBrand(kitMaker ?? '');
  if (codes.length === 0) {
    return standard
      ? []
      : textSegments.slice(0, 1).map(name => matcher.matchText(name, defaultBrandName));
  }
  // Beside a code that identifies its brand, a bare number is from an unknown column of a table.
  const identifyingCodes = codes.filter(
    ({ brandName, code }) => brandName ?? !BARE_NUMBER.test(code),
  );
  return (identifyingCodes.length > 0 ? identifyingCodes : codes).map(({ brandName, code }) => {
    const match = matcher.matchText(code, brandName ?? defaultBrandName);
    if (match.isCertain || textSegments.length === 0) return match;
    const namedMatch = matcher.matchText(
      `${code} ${textSegments[0]}`,
      brandName ?? defaultBrandName,
    );
    return namedMatch.candidates.length > 0 ? namedMatch : match;
  });
}

function matchLine(line: InstructionLine, context: MatchContext): MatchedLine {
  const parts = convertToParts(line.components);
  const components = line.components.map((parsed, index) => {
    const matches = findMatches(parsed, line.brandName, context);
    const certainPaints = matches.flatMap(match => (match.isCertain ? match.candidates : []));
    // The alternative to buy is the one from the range that the user already collects.
    const paints = sortBy(
      uniqBy(certainPaints, paint => paint.variantGroupId),
      [paint => -context.stash.countOwnedOfType(paint)],
    );
    return {
      component: createComponent({
        paintIds: paints.map(paint => paint.id),
        standard: parsed.standard,
        parts: parts[index],
      }),
      candidates: paints.length > 0 ? paints : matches.flatMap(match => match.candidates),
    };
  });

  const usage = extractUsage(
    line.components.flatMap(({ textSegments }) => textSegments),
    components.flatMap(({ candidates }) => candidates),
  );
  return {
    text: line.text,
    usage: upperFirst(usage).slice(0, MAX_USAGE_LENGTH) || null,
    components,
  };
}

export function* matchKitInstructions(
  lines: readonly InstructionLine[],
  context: MatchContext,
): SlicedTask<MatchedLine[]> {
  const matchedLines: MatchedLine[] = [];
  for (const line of lines) {
    matchedLines.push(matchLine(line, context));
    yield matchedLines.length / lines.length;
  }
  return matchedLines;
}

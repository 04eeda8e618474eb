import type { InstructionComponent } from './parseInstructionComponent';
import type { PaintMatcher } from '../import/matching/createPaintMatcher';
import type { MatchResult } from '../import/matching/decideMatch';
import { EVIDENCE } from '../import/matching/evidence';

type BrandRules = readonly [pattern: RegExp, brandName: string][];

/** Other brands use these formats too, but an instruction sheet always means these. */
const BRANDS_OF_CODE_FORMATS: BrandRules = [
  [/^(XF?|TS|AS|PS|LP)-?\d/, 'Tamiya'],
  [/^([HCN]|MC|SM|GX)-?\d/, 'Mr Hobby'],
  [/\dAP$/, 'Italeri'],
];
/** These makers print another company's paint numbers without naming that company. */
const BRANDS_OF_KIT_MAKERS: BrandRules = [
  [/airfix/i, 'Humbrol'],
  [/hasegawa|trumpeter|hobby ?boss|fujimi|aoshima|fine ?molds|dragon/i, 'Mr Color'],
];
const BARE_NUMBER = /^\d+$/;

function findBrandName(rules: BrandRules, text: string): string | undefined {
  return rules.find(([pattern]) => pattern.test(text))?.[1];
}

export function getPaintBrandOfKitMaker(kitMaker: string): string {
  return findBrandName(BRANDS_OF_KIT_MAKERS, kitMaker) ?? kitMaker;
}

function matchCode(
  code: string,
  name: string | undefined,
  brandName: string,
  matcher: PaintMatcher,
): MatchResult {
  const codeMatch = matcher.matchText(code, brandName);
  if (codeMatch.isCertain || name === undefined) return codeMatch;
  // name may be a usage, so it can confirm the code but never overrule it.
  const match = matcher.matchText(`${code} ${name}`, brandName);
  if (match.candidates.length === 0) return codeMatch;
  return { ...match, isCertain: match.isCertain && match.evidence > EVIDENCE.name };
}

/** Returns one result for each code, or one for the name when there is no code or standard. */
export function matchComponent(
  { codes, standard, textSegments: [name] }: InstructionComponent,
  defaultBrandName: string,
  matcher: PaintMatcher,
): MatchResult[] {
  if (codes.length === 0) {
    return standard === null && name !== undefined
      ? [matcher.matchText(name, defaultBrandName)]
      : [];
  }
  // Beside a code that identifies its brand, a bare number is from an unknown column of a table.
  const identifyingCodes = codes.filter(
    ({ brandName, code }) => brandName !== null || !BARE_NUMBER.test(code),
  );
  return (identifyingCodes.length > 0 ? identifyingCodes : codes).map(({ brandName, code }) => {
    const impliedBrandName = findBrandName(BRANDS_OF_CODE_FORMATS, code) ?? defaultBrandName;
    return matchCode(code, name, brandName ?? impliedBrandName, matcher);
  });
}

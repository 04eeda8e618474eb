import type { InstructionComponent } from './parseInstructionComponent';
import { isCertain, type PaintMatcher } from '../import/matching/createPaintMatcher';
import { getCanonicalWords } from '../paintText/parseName';
import type { Resolution } from '../paintText/resolution';
import { COLOR_WORDS } from '../paintText/vocabulary';

type BrandRules = readonly [pattern: RegExp, brandName: string][];

/** Other brands use these formats too, but an instruction sheet means these. */
const BRANDS_OF_CODE_FORMATS: BrandRules = [
  [/^(X-?\d\d?$|(XF|TS|AS|PS|LP)-?\d)/, 'Tamiya'],
  [/^([HCN]|MC|SM|GX)-?\d/, 'Mr Hobby'],
  [/\dAP$/, 'Italeri'],
];
/** These makers print another company's paint numbers without naming that company. */
const BRANDS_OF_KIT_MAKERS: BrandRules = [
  [/airfix/i, 'Humbrol'],
  [/hasegawa|trumpeter|hobby ?boss|fujimi|aoshima|fine ?molds|dragon|bandai/i, 'Mr Color'],
];
const BARE_NUMBER = /^[\d-]+$/;
const H_PREFIX = /^H-?(?=\d)/;

function findBrandName(rules: BrandRules, text: string): string | undefined {
  return rules.find(([pattern]) => pattern.test(text))?.[1];
}

export function getPaintBrandOfKitMaker(kitMaker: string): string {
  return findBrandName(BRANDS_OF_KIT_MAKERS, kitMaker) ?? kitMaker;
}

function matchCode(
  code: string,
  name: string | undefined,
  matchText: (text: string) => Resolution,
): Resolution {
  const codeMatch = matchText(code);
  if (name === undefined) return codeMatch;
  // name may be a usage, so only a color in it can contradict the code.
  if (isCertain(codeMatch) && !getCanonicalWords(name).some(word => COLOR_WORDS.has(word)))
    return codeMatch;
  const match = matchText(`${code} ${name}`);
  return match.status === 'unknown' || match.reason === 'numberInText' ? codeMatch : match;
}

/** In a Humbrol list, H33 is Humbrol 33 or Mr. Hobby H33, and only the name can decide. */
function matchHumbrolShorthand(code: string, name: string, matcher: PaintMatcher): Resolution {
  const results = [`Humbrol ${code.replace(H_PREFIX, '')}`, `Mr Hobby ${code}`].map(text =>
    matcher.matchText(`${text} ${name}`.trim()),
  );
  return (
    results.find(result => isCertain(result) && result.hasName) ?? {
      ...results[0]!,
      status: 'ambiguous',
      reason: 'severalPaints',
      paints: results.flatMap(({ paints }) => paints.slice(0, 2)),
    }
  );
}

/** Returns one result for each alternative code of the component. */
export function matchCodes(
  { codes, textSegments: [name] }: InstructionComponent,
  defaultBrandName: string,
  matcher: PaintMatcher,
): Resolution[] {
  // Beside a code that identifies its brand, a bare number is from an unknown column of a table.
  const identifyingCodes = codes.filter(
    ({ brandName, code }) => brandName !== null || !BARE_NUMBER.test(code),
  );
  return (identifyingCodes.length > 0 ? identifyingCodes : codes).map(({ brandName, code }) => {
    if (brandName !== null) {
      return matchCode(code, name, text => matcher.matchText(`${brandName} ${text}`));
    }
    if (codes.length === 1 && H_PREFIX.test(code) && /humbrol/i.test(defaultBrandName)) {
      return matchHumbrolShorthand(code, name ?? '', matcher);
    }
    const impliedBrandName = findBrandName(BRANDS_OF_CODE_FORMATS, code) ?? defaultBrandName;
    return matchCode(code, name, text => matcher.matchText(text, impliedBrandName));
  });
}

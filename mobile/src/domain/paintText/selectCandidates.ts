import { uniqBy } from 'es-toolkit';

import { CODE_MATCH, hasWord } from './comparePaint';
import type { Candidate } from './comparePaint';
import { getCanonicalWords } from './parseName';
import type { ParsedName } from './parseName';
import type { PaintQuery } from './parseQuery';
import { FINISH_WORDS, STOP_WORDS } from './vocabulary';
import { isMainBrand } from '../catalog/isMainBrand';
import type { Paint, PaintType } from '../catalog/paint';
import { memoizeByReference } from '../memoizeByReference';

/** Only the candidates with the highest score remain. */
type GetScore = (candidate: Candidate, query: PaintQuery) => number | boolean;
/** Whether the presence of preferred excludes other. */
type Preference = (preferred: Candidate, other: Candidate, query: PaintQuery) => boolean;

/** Pots change between 12 and 24 ml over the years; a spray holds several times more. */
const MAX_VOLUME_RATIO = 4;

const getQueryWords = memoizeByReference(({ terms, rangeWords }: PaintQuery) =>
  rangeWords.concat(terms.flatMap(term => term.span.words)),
);

/** `Air (3rd Gen)` is also called Air. */
const getRangeNameWords = memoizeByReference((type: PaintType) =>
  getCanonicalWords(type.name.split('(')[0]!),
);

export function hasVolumeConflict({ paint, keys }: Candidate, { volumeMl }: PaintQuery): boolean {
  return !keys.isPot && volumeMl !== null && (paint.volumeMl ?? 0) > volumeMl * MAX_VOLUME_RATIO;
}

/** The words of the query that state the range, binder or applicator of candidate. */
function getStatedProductWords({ keys, nameTerms }: Candidate, query: PaintQuery): string[] {
  return query.terms
    .filter(term => term.span.kind !== 'brand' && !term.isCode && !nameTerms.includes(term))
    .flatMap(term => term.span.words)
    .concat(query.rangeWords)
    .filter(word => keys.productWords.includes(word) && !FINISH_WORDS.has(word));
}

/** "Game Color" means that range rather than Game Color Wash. */
function isWholeRangeStated(candidate: Candidate, query: PaintQuery): boolean {
  const { type } = candidate.paint;
  const statedWords = getStatedProductWords(candidate, query);
  return type !== null && getRangeNameWords(type).every(word => statedWords.includes(word));
}

function isInContextRange({ paint }: Candidate, { context }: PaintQuery): boolean {
  return context.typeIds?.includes(paint.type?.id ?? '') ?? false;
}

/** Returns the name that the query states with its finish, number and parenthesis. */
export function findCompleteName(
  { keys, nameTerms }: Candidate,
  query: PaintQuery,
): ParsedName | undefined {
  const queryWords = getQueryWords(query);
  const nameKey = nameTerms.map(term => term.nameKey).join('');
  return keys.names.find(
    name =>
      name.wholeKeys.includes(nameKey) &&
      name.words.every(word => !FINISH_WORDS.has(word) || queryWords.includes(word)),
  );
}

function hasFinishInName(candidate: Candidate, query: PaintQuery): boolean {
  return findCompleteName(candidate, query)?.words.some(word => FINISH_WORDS.has(word)) ?? false;
}

function countCodeAndNameTerms({ codeTerm, nameTerms }: Candidate, { terms }: PaintQuery): number {
  return terms.filter(
    term => term.span.kind !== 'brand' && (term === codeTerm || nameTerms.includes(term)),
  ).length;
}

/** Whether both are binders, applicators or releases of what a brand sells under one code or name. */
export function isSameColor(first: Candidate, second: Candidate): boolean {
  return (
    first.paint.brand.id === second.paint.brand.id &&
    first.keys.codeKey === second.keys.codeKey &&
    (first.keys.codeKey !== '' || first.paint.name === second.paint.name)
  );
}

/** Mr Color Spray repeats the paints of Mr Color under other codes. */
function isInDerivedRange(paint: Paint, original: Paint): boolean {
  return paint.name === original.name && paint.type!.name.startsWith(`${original.type!.name} `);
}

/** In order of precedence. */
const EVIDENCE_SCORES: GetScore[] = [
  ({ otherTerms }) => -otherTerms.length,
  ({ keys }, { rangeWords }) => rangeWords.filter(word => hasWord(keys, word)).length,
  countCodeAndNameTerms,
  ({ paint }) => paint.section === 'model',
  ({ codeMatch }) => codeMatch > CODE_MATCH.number,
];

const DETAIL_SCORES: GetScore[] = [
  (candidate, query) => !hasVolumeConflict(candidate, query),
  isWholeRangeStated,
  isInContextRange,
  (candidate, query) => findCompleteName(candidate, query) !== undefined,
];

const PREFERENCES: Preference[] = [
  // X-4 is Tamiya's and not Xtracolor's X004, but C001 can be Mr Hobby's C1 as well as Hataka's.
  (preferred, other) =>
    preferred.codeMatch > Math.max(other.codeMatch, CODE_MATCH.number) &&
    (isMainBrand(preferred.paint.brand) || !isMainBrand(other.paint.brand)),
  // Text means the pot unless it states the applicator, or the pot is no longer sold.
  (preferred, other) =>
    preferred.keys.isPot &&
    !other.keys.isPot &&
    (isSameColor(preferred, other) || isInDerivedRange(other.paint, preferred.paint)) &&
    (!preferred.paint.isDiscontinued || other.paint.isDiscontinued),
  (preferred, other) =>
    !preferred.paint.isDiscontinued &&
    other.paint.isDiscontinued &&
    isSameColor(preferred, other) &&
    preferred.paint.binder === other.paint.binder &&
    preferred.keys.isPot === other.keys.isPot,
  // Within one range, "White" is that name rather than White FS 17875.
  (preferred, other) =>
    preferred.paint.type === other.paint.type &&
    preferred.codeTerm === undefined &&
    preferred.paint.standards.length === 0 &&
    other.paint.standards.some(standard => other.paint.name.includes(standard)),
  // "Flat Red" is that name rather than a Red with a matt finish.
  (preferred, other, query) =>
    (preferred.keys.isPot || !other.keys.isPot) &&
    getQueryWords(query).some(word => FINISH_WORDS.has(word)) &&
    hasFinishInName(preferred, query) &&
    !hasFinishInName(other, query),
];

/** Chooses among the sizes and releases of one paint. */
const VARIANT_SCORES: GetScore[] = [
  ({ paint }, { volumeMl }) => volumeMl !== null && paint.volumeMl === volumeMl,
  ({ paint }) => paint.id === paint.variantGroupId,
];

function keepHighestScores(
  candidates: Candidate[],
  getScores: GetScore[],
  query: PaintQuery,
): Candidate[] {
  return getScores.reduce((remaining, getScore) => {
    if (remaining.length < 2) return remaining;
    const scores = remaining.map(candidate => Number(getScore(candidate, query)));
    const maxScore = Math.max(...scores);
    return remaining.filter((_, index) => scores[index] === maxScore);
  }, candidates);
}

/** A brand may spell the name of a code differently in each binder, which states no binder. */
function isBinderTwin(selected: Candidate, other: Candidate, query: PaintQuery): boolean {
  return (
    selected.paint.binder !== other.paint.binder &&
    selected.keys.isPot === other.keys.isPot &&
    isSameColor(selected, other) &&
    selected.codeMatch === other.codeMatch &&
    other.keys.nameWords.some(word => selected.keys.nameWords.includes(word)) &&
    isInContextRange(selected, query) === isInContextRange(other, query) &&
    !other.otherTerms.some(term => term.isCode && !selected.otherTerms.includes(term)) &&
    getStatedProductWords(selected, query).every(
      word => STOP_WORDS.has(word) || hasWord(other.keys, word),
    )
  );
}

/** Keeps the candidates that describe most of the query. */
export function keepBestEvidence(candidates: Candidate[], query: PaintQuery): Candidate[] {
  return keepHighestScores(candidates, EVIDENCE_SCORES, query);
}

/** Returns the candidates that query cannot tell apart, one for each variant group. */
export function selectCandidates(candidates: Candidate[], query: PaintQuery): Candidate[] {
  if (candidates.length < 2) return candidates;
  const preferred = PREFERENCES.reduce(
    (remaining, isPreferred) =>
      remaining.filter(
        other =>
          !remaining.some(candidate => candidate !== other && isPreferred(candidate, other, query)),
      ),
    keepHighestScores(keepBestEvidence(candidates, query), DETAIL_SCORES, query),
  );
  const selected = candidates.filter(other =>
    preferred.some(candidate => candidate === other || isBinderTwin(candidate, other, query)),
  );
  return uniqBy(selected, ({ paint }) => paint.variantGroupId).map(({ paint }) => {
    const variants = selected.filter(other => other.paint.variantGroupId === paint.variantGroupId);
    return keepHighestScores(variants, VARIANT_SCORES, query)[0]!;
  });
}

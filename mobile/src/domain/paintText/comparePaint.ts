import type { Span } from './labelSpans';
import { compactText, removeLeadingZeros } from './normalize';
import type { PaintKeys } from './paintKeys';
import { isCodeOrNumber } from './parseQuery';
import type { PaintQuery, QueryTerm } from './parseQuery';
import { STOP_WORDS } from './vocabulary';
import type { Paint } from '../catalog/paint';

/** How closely a span equals the code of a paint. */
export const CODE_MATCH = {
  none: 0,
  /** 12 for H12, 950 for 70.950, 001 for AK11001. */
  number: 1,
  /** The code or an alias with other leading zeros: X-4 for X004. */
  otherPadding: 2,
  /** An item number, a SKU or a barcode. */
  alias: 3,
  /** The code with other punctuation: xf1 for XF-1. */
  otherPunctuation: 4,
  exact: 5,
} as const;

/** What a query has in common with one paint. */
export interface Candidate {
  paint: Paint;
  keys: PaintKeys;
  /** A value of CODE_MATCH. */
  codeMatch: number;
  codeTerm: QueryTerm | undefined;
  /** The terms that spell a whole name of the paint, or else one of its standards. */
  nameTerms: QueryTerm[];
  /** The terms that do not describe the paint. */
  otherTerms: QueryTerm[];
}

const MIN_CODE_SUFFIX_LENGTH = 3;
const DOTTED_NUMBER_PATTERN = /^\d+[.,]\d/;

function compareCode({ span, unpaddedKey }: QueryTerm, keys: PaintKeys): number {
  const { code, codeAliases, barcodes } = keys.paint;
  const hasSameKey = span.key === keys.codeKey;
  if (hasSameKey && span.text.toUpperCase() === code?.toUpperCase()) return CODE_MATCH.exact;
  if (!isCodeOrNumber(span)) return CODE_MATCH.none;
  // Without its dot, Vallejo's 85.019 equals a Tamiya item number.
  if (!code?.includes('.') && DOTTED_NUMBER_PATTERN.test(span.text)) return CODE_MATCH.none;
  if (hasSameKey) return CODE_MATCH.otherPunctuation;
  if (unpaddedKey === keys.unpaddedCodeKey) return CODE_MATCH.otherPadding;
  // Checked before the aliases, because the alias 12 of C12 fits H12 as well.
  if (unpaddedKey === keys.codeNumber) return CODE_MATCH.number;

  const aliasKey = codeAliases
    .map(compactText)
    .concat(barcodes)
    .find(key => removeLeadingZeros(key) === unpaddedKey);
  if (aliasKey) return aliasKey === span.key ? CODE_MATCH.alias : CODE_MATCH.otherPadding;
  const isSuffix = span.key.length >= MIN_CODE_SUFFIX_LENGTH && keys.codeNumber.endsWith(span.key);
  return isSuffix ? CODE_MATCH.number : CODE_MATCH.none;
}

/** Returns the consecutive terms whose keys join to nameKey. */
function findTermsOfName(terms: readonly QueryTerm[], nameKey: string): QueryTerm[] {
  for (let start = 0; start < terms.length; start++) {
    if (terms[start]!.nameKey === '') continue;
    let offset = 0;
    for (
      let end = start;
      end < terms.length && nameKey.startsWith(terms[end]!.nameKey, offset);
      end++
    ) {
      offset += terms[end]!.nameKey.length;
      if (offset === nameKey.length) return terms.slice(start, end + 1);
    }
  }
  return [];
}

function findNameTerms(terms: readonly QueryTerm[], { names, nameWords }: PaintKeys): QueryTerm[] {
  let longestTerms: QueryTerm[] = [];
  for (const name of names) {
    for (const nameKey of name.keys) {
      const nameTerms = findTermsOfName(terms, nameKey);
      if (nameTerms.length > longestTerms.length) longestTerms = nameTerms;
    }
  }
  if (longestTerms.length > 0) return longestTerms.filter(term => term.nameKey !== '');
  return terms.filter(({ span }) => span.kind === 'standard' && nameWords.includes(span.key));
}

export function hasWord({ nameWords, productWords }: PaintKeys, word: string): boolean {
  return nameWords.includes(word) || productWords.includes(word);
}

function describesPaint({ types, words }: Span, keys: PaintKeys): boolean {
  const { type } = keys.paint;
  if (type && types.includes(type)) return true;
  return words.every(word => hasWord(keys, word) || STOP_WORDS.has(word));
}

export function comparePaint({ terms }: PaintQuery, keys: PaintKeys): Candidate {
  const codeMatches = terms.map(term => compareCode(term, keys));
  const codeMatch = Math.max(...codeMatches);
  const nameTerms = findNameTerms(terms, keys);
  return {
    paint: keys.paint,
    keys,
    codeMatch,
    codeTerm: codeMatch === CODE_MATCH.none ? undefined : terms[codeMatches.indexOf(codeMatch)],
    nameTerms,
    otherTerms: terms.filter(
      (term, index) =>
        codeMatches[index] === CODE_MATCH.none &&
        !nameTerms.includes(term) &&
        !describesPaint(term.span, keys),
    ),
  };
}

export function hasName(candidate: Candidate): boolean {
  return candidate.nameTerms.length > 0;
}

/** The words of the query that the paint lacks. */
export function getOtherWords({ otherTerms, keys }: Candidate): string[] {
  return otherTerms.flatMap(term => term.span.words).filter(word => !hasWord(keys, word));
}

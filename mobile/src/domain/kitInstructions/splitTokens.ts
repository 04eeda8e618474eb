import { dropWhile, takeWhile, uniq } from 'es-toolkit';

import { hasKind, type Token, UNAMBIGUOUS_CODE } from './tokenizeInstruction';
import { normalizeText } from '../paintText/normalize';
import { isFinishWord } from '../paintText/vocabulary';

const CONJUNCTION = /^(?:and|&|with|then|und|et)$/i;
const USAGE_SEPARATOR = /[:\t|=(–—→]| - /;

/** A delimiter starts a group only between two complete groups, so "wings + tail" starts none. */
export function splitTokens(
  tokens: readonly Token[],
  isDelimiter: (token: Token) => boolean,
  isComplete: (group: Token[]) => boolean,
): Token[][] {
  const groups: Token[][] = [[]];
  for (const token of tokens) {
    if (isDelimiter(token)) groups.push([]);
    groups.at(-1)?.push(token);
  }

  const completeGroups: Token[][] = [];
  for (const group of groups) {
    const previousGroup = completeGroups.at(-1);
    if (previousGroup && !(isComplete(group) && isComplete(previousGroup))) {
      previousGroup.push(...group);
    } else {
      completeGroups.push(group);
    }
  }
  return completeGroups;
}

function isListSeparator({ text }: Token): boolean {
  return text === ',' || text === ';';
}

/** Tamiya's X and XF are one range. */
function getRangePrefix({ text }: Token): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z].*/, '')
    .replace('XF', 'X');
}

/** Returns the 30 of "29/30" and "29 and 30", but no number of "33 blades 1 2". */
function findEnumeratedNumbers(terms: readonly Token[]): Token[] {
  const values = terms.filter(({ text }) => text !== '/' && !CONJUNCTION.test(text));
  const isNumber = ({ kind }: Token): boolean => kind === 'number';
  return takeWhile(
    dropWhile(values, token => !isNumber(token)),
    isNumber,
  ).slice(1);
}

/** Returns the tokens that start another paint, as opposed to an alternative of the same one. */
function findPaintStarts(tokens: readonly Token[]): Token[] {
  if (hasKind(tokens, 'plus', 'ratio')) return [];
  const terms = tokens.filter(({ kind }) => kind !== 'separator');
  const codeTokens = terms.filter(({ kind }) => kind === 'code');
  const hasOneRange = uniq(codeTokens.map(getRangePrefix)).length === 1;

  const starts = terms.filter(({ kind, text }, index) => {
    if (CONJUNCTION.test(text)) return hasKind(terms.slice(index + 1, index + 2), 'code', 'brand');
    const previous = terms[index - 1];
    if (kind !== 'code' || !previous) return false;
    if (previous.kind === 'alternative' && previous.text !== '/') return false;
    return hasOneRange || (previous.kind === 'word' && UNAMBIGUOUS_CODE.test(text));
  });
  return codeTokens.length > 0 ? starts : [...starts, ...findEnumeratedNumbers(terms)];
}

/** "Leadbelcher, Nuln Oil" lists two paints, whereas "Anthracite, matt" lists one. */
function splitNames(tokens: readonly Token[]): Token[][] {
  const hasUsage = USAGE_SEPARATOR.test(tokens.map(({ text }) => text).join(''));
  return splitTokens(
    tokens,
    token => !hasUsage && isListSeparator(token),
    group => group.some(({ kind, text }) => kind === 'word' && !isFinishWord(normalizeText(text))),
  );
}

function splitStandards(tokens: readonly Token[]): Token[][] {
  return splitTokens(
    tokens,
    ({ kind }) => kind === 'standard',
    group => hasKind(group, 'standard'),
  );
}

/** "XF-1, XF-2" and "XF-1 / XF-2" list two paints, whereas "H12 / C33" lists one in two ranges. */
export function splitEnumeration(tokens: readonly Token[]): Token[][] {
  if (!hasKind(tokens, 'code', 'number', 'plus', 'ratio')) {
    return hasKind(tokens, 'standard') ? splitStandards(tokens) : splitNames(tokens);
  }
  const paintStarts = new Set(findPaintStarts(tokens));
  // Beside a code a number can be a kit part, and in a mix the comma of "Weiß, matt 5" lists nothing.
  const isNumberComplete = !hasKind(tokens, 'word') || !hasKind(tokens, 'code', 'plus');
  return splitTokens(
    tokens,
    token => isListSeparator(token) || paintStarts.has(token),
    group =>
      hasKind(group, 'code') ||
      (hasKind(group, 'number') && (isNumberComplete || hasKind(group, 'brand'))),
  );
}

import { uniq } from 'es-toolkit';

import { isFinishWord } from './colorWords';
import { hasKind, type Token } from './tokenizeInstruction';
import { normalizeText } from '../search/normalize';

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

/** Two codes of one range are different colors, unless "or", "=" or a parenthesis joins them. */
function findEnumeratedCodes(tokens: readonly Token[]): Token[] {
  const hasExplicitAlternative = tokens.some(
    ({ kind, text }) => kind === 'alternative' && text !== '/',
  );
  if (hasExplicitAlternative || hasKind(tokens, 'plus', 'ratio')) return [];

  const codeTokens = tokens.filter(({ kind }) => kind === 'code');
  if (codeTokens.length > 0) {
    return uniq(codeTokens.map(getRangePrefix)).length === 1 ? codeTokens : [];
  }
  // A number after a word can be part of the usage, as in "33 blades 1 to 4".
  const terms = tokens.filter(({ kind }) => kind !== 'separator' && kind !== 'alternative');
  return terms.filter(
    ({ kind }, index) => kind === 'number' && terms[index - 1]?.kind === 'number',
  );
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
  const enumeratedCodes = new Set(findEnumeratedCodes(tokens));
  // Beside a code a number can be a kit part, and in a mix the comma of "Weiß, matt 5" lists nothing.
  const isNumberComplete = !hasKind(tokens, 'word') || !hasKind(tokens, 'code', 'plus');
  return splitTokens(
    tokens,
    token => isListSeparator(token) || enumeratedCodes.has(token),
    group =>
      hasKind(group, 'code') ||
      (hasKind(group, 'number') && (isNumberComplete || hasKind(group, 'brand'))),
  );
}

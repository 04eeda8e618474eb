import { orderBy } from 'es-toolkit';

import { isAmountSpan } from './mixAmounts';
import {
  findOuterNumber,
  isBareNumber,
  isGenericName,
  type Phrase,
  startsItem,
} from '../paintText/line/readPhrases';
import { createQuestion, isCertain, isIdentified } from '../paintText/resolution';
import { hasColorWord } from '../paintText/vocabulary';

/** A phrase that calls for a paint. Its link joins it to the previous call-out. */
export interface CallOut extends Phrase {
  cellIndex: number;
}

interface LineSummary {
  phrases: readonly Phrase[];
  identifiedPhrases: Phrase[];
  /** The start of the first phrase with the word "parts", or Infinity. */
  partsStart: number;
}

/** A sprue's letter and a number. H and X are the prefixes of Mr Hobby's and Tamiya's paints. */
export const PART_NUMBER_PATTERN = /^[a-gi-wyz]\d\d?$/i;
const PARTS_WORD_PATTERN = /\b(parts|teile)\b/i;
const COUNTED_WORD_PATTERN =
  /\b(steps?|stage|level|parts?|coat|fig|page|mk|scheme|version|option|decals?|schritt|teile?|étape|paso)\W*\d/i;

function hasAmount({ spans }: Phrase): boolean {
  return spans.some(isAmountSpan);
}

function isMixComponent(phrase: Phrase, next: Phrase | undefined): boolean {
  return phrase.link === 'plus' || next?.link === 'plus' || hasAmount(phrase);
}

/** "Step 3" and "No. 19 Squadron" count something, whereas "Propeller 33" may name a paint. */
function mayBePaintNumber({ kind, spans, text }: Phrase): boolean {
  return (
    kind === 'number' && findOuterNumber(spans) !== undefined && !COUNTED_WORD_PATTERN.test(text)
  );
}

/** Whether phrase has the form of a kit part such as B12, and nothing else makes it a paint. */
function isPartNumber(phrase: Phrase, previous: Phrase | undefined, partsStart: number): boolean {
  const code = phrase.spans.find(span => span.kind === 'code');
  if (!code || !PART_NUMBER_PATTERN.test(code.key) || phrase.resolution.hasName) return false;
  const followsWord =
    phrase.link === 'space' && previous?.resolution.otherSpans.includes(previous.spans.at(-1)!);
  const followsPart =
    ['comma', 'and'].includes(phrase.link) &&
    phrase.start > partsStart &&
    /\b[a-z]\d+$/i.test(previous!.text);
  return followsWord || followsPart || !isIdentified(phrase.resolution);
}

function isCodeCallOut(
  phrase: Phrase,
  index: number,
  { phrases, identifiedPhrases, partsStart }: LineSummary,
): boolean {
  const [previous, next] = [phrases[index - 1], phrases[index + 1]];
  const isInMix = isMixComponent(phrase, next);
  const hasOtherPaint = identifiedPhrases.some(other => other !== phrase);
  if (phrase.kind === 'number') {
    const isListed = [phrase, next].some(
      other => other && ['and', 'or', 'comma'].includes(other.link),
    );
    return mayBePaintNumber(phrase) && (isInMix || isListed || !hasOtherPaint);
  }
  if (phrase.kind !== 'code') return phrase.kind === 'standard';
  if (isInMix) return true;
  if (!isBareNumber(phrase)) return !(hasOtherPaint && isPartNumber(phrase, previous, partsStart));
  // The number of a step precedes its text, and "1 to 4" and "parts 3, 4" go on counting.
  const isStep =
    index === 0 && next !== undefined && !startsItem(next) && next.kind !== 'code' && hasOtherPaint;
  const isCounted =
    previous?.kind === 'number' &&
    !mayBePaintNumber(previous) &&
    !['colon', 'cell', 'aside'].includes(phrase.link);
  const endsCount = phrase.link === 'then' && previous?.spans.at(-1)!.kind === 'number';
  return !isStep && !isCounted && !endsCount;
}

/** A usage such as "Leather" or a swatch's label such as "Blue" is also a paint's name. */
function selectName(item: readonly Phrase[]): Phrase | undefined {
  const names = item.filter(
    phrase =>
      phrase.kind === 'name' ||
      (phrase.kind === 'text' &&
        hasAmount(phrase) &&
        phrase.spans.some(span => span.kind === 'word' && span.key.length > 3)),
  );
  const colonIndex = item.findIndex(phrase => phrase.link === 'colon');
  const isAfterColon = (phrase: Phrase): boolean =>
    colonIndex >= 0 && item.indexOf(phrase) >= colonIndex;
  const isDistinct = (phrase: Phrase): boolean =>
    isIdentified(phrase.resolution) && !isGenericName(phrase);
  const isKnown = (phrase: Phrase): boolean => isIdentified(phrase.resolution);
  const [best] = orderBy(names, [hasAmount, isDistinct, isAfterColon, isKnown], ['desc']);
  if (!best || hasAmount(best) || isAfterColon(best)) return best;
  const otherCandidates = names.filter(
    name =>
      name !== best &&
      (isDistinct(name) || (name.start > best.start && isIdentified(name.resolution))),
  );
  if (otherCandidates.length === 0) return best;
  return {
    ...best,
    resolution: createQuestion([best, ...otherCandidates].map(name => name.resolution)),
  };
}

/** Whether phrase is a name that is unlikely to be a usage: one of several words, or a coined one. */
function isDistinctiveName(phrase: Phrase): boolean {
  const { kind, spans, resolution } = phrase;
  if (kind !== 'name' || !isIdentified(resolution) || isGenericName(phrase)) return false;
  return isCoinedName(phrase) || (spans.length > 1 && isCertain(resolution));
}

/** A range without codes, such as Citadel's, coins its names. */
function isCoinedName({ resolution }: Phrase): boolean {
  return resolution.paints[0]?.code === null;
}

/** Whether phrase is the next paint of a recipe such as "Leadbelcher > Nuln Oil". */
function isNextName(item: readonly Phrase[], phrase: Phrase): boolean {
  const previous = item.find(isDistinctiveName);
  if (!previous || !isDistinctiveName(phrase)) return false;
  const { separator } = phrase.spans[0]!;
  // In "Black Legion: Abaddon Black", the first name is a label, unless the colon is a ratio's.
  if (separator.includes(':')) return hasAmount(previous) || hasAmount(phrase);
  return /[\t/>→]/.test(separator) || (isCoinedName(previous) && isCoinedName(phrase));
}

function splitItems(phrases: readonly Phrase[]): Phrase[][] {
  const items: Phrase[][] = [];
  for (const phrase of phrases) {
    const item = items.at(-1);
    if (!item || startsItem(phrase) || isNextName(item, phrase)) items.push([phrase]);
    else item.push(phrase);
  }
  return items;
}

function isUsageWord(phrase: Phrase, next: Phrase | undefined): boolean {
  const isInMix = isMixComponent(phrase, next);
  const isWholeName =
    phrase.spans.length > 1 &&
    phrase.resolution.hasName &&
    phrase.resolution.otherSpans.length === 0;
  const mayBePaint =
    isInMix || isWholeName || isIdentified(phrase.resolution) || hasColorWord(phrase.text);
  return phrase.kind === 'name' && !mayBePaint;
}

/** Maps the start of each phrase to the index of its cell. */
function indexCells(phrases: readonly Phrase[]): Map<number, number> {
  const cellIndexByStart = new Map<number, number>();
  let cellIndex = 0;
  for (const { start, spans } of phrases) {
    if (spans[0]!.separator.includes('\t')) cellIndex++;
    cellIndexByStart.set(start, cellIndex);
  }
  return cellIndexByStart;
}

/** Separates the paints of a line from its usage, its step number and the names of its codes. */
export function selectCallOuts(phrases: readonly Phrase[]): CallOut[] {
  const identifiedPhrases = phrases.filter(phrase => isIdentified(phrase.resolution));
  const partsStart =
    phrases.find(phrase => PARTS_WORD_PATTERN.test(phrase.text))?.start ?? Infinity;
  const line = { phrases, identifiedPhrases, partsStart };
  const codes = new Set(phrases.filter((phrase, index) => isCodeCallOut(phrase, index, line)));
  const cellIndexByStart = indexCells(phrases);
  const getCellIndex = ({ start }: Phrase): number => cellIndexByStart.get(start)!;
  const codeCellIndexes = new Set(Array.from(codes, getCellIndex));

  /** Whether name, on a line that also has codes, is a paint of its own. */
  function isPaintBesideCodes(name: Phrase, isInMix: boolean): boolean {
    // A column of names describes the codes in the other columns.
    const isCaption =
      !isCoinedName(name) &&
      name.spans[0]!.kind !== 'brand' &&
      !codeCellIndexes.has(getCellIndex(name));
    if (isCaption) return false;
    return hasAmount(name) || (isIdentified(name.resolution) && (isInMix || !isGenericName(name)));
  }

  function selectPaints(item: readonly Phrase[], isInMix: boolean): Phrase[] {
    const itemCodes = item.filter(phrase => codes.has(phrase));
    if (itemCodes.length > 0) return itemCodes;
    const name = selectName(item);
    return name && (codes.size === 0 || isPaintBesideCodes(name, isInMix)) ? [name] : [];
  }

  const selected = splitItems(phrases).flatMap((item, index, items) => {
    const isInMix = item[0]!.link === 'plus' || items[index + 1]?.[0]!.link === 'plus';
    const paints = selectPaints(item, isInMix);
    return paints.map((phrase, paintIndex) => ({
      ...phrase,
      link: paintIndex === 0 ? item[0]!.link : phrase.link,
    }));
  });
  // Beside a paint, words that only some other brand uses as a name are a usage.
  const hasPaint = selected.some(phrase => isIdentified(phrase.resolution));
  return selected
    .filter((phrase, index) => !hasPaint || !isUsageWord(phrase, selected[index + 1]))
    .map(phrase => ({ ...phrase, cellIndex: getCellIndex(phrase) }));
}

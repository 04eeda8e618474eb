import { maxBy } from 'es-toolkit';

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

const COUNTED_WORD_PATTERN =
  /\b(steps?|stage|level|parts?|coat|fig|page|mk|scheme|version|option|decals?|schritt|teile?|étape|paso)\W*\d/i;

/** "Step 3" and "No. 19 Squadron" count something, whereas "Propeller 33" may name a paint. */
function mayBePaintNumber({ kind, spans, text }: Phrase): boolean {
  return (
    kind === 'number' && findOuterNumber(spans) !== undefined && !COUNTED_WORD_PATTERN.test(text)
  );
}

/** Whether phrase has the form of a kit part such as B12, and nothing else makes it a paint. */
function isPartNumber(phrase: Phrase, earlierPhrases: readonly Phrase[]): boolean {
  const previous = earlierPhrases.at(-1);
  const code = phrase.spans.find(span => span.kind === 'code');
  if (!code || !/^[a-gi-wyz]\d\d?$/.test(code.key) || phrase.resolution.hasName) return false;
  const followsWord =
    phrase.link === 'space' && previous?.resolution.otherSpans.includes(previous.spans.at(-1)!);
  const followsPart =
    /comma|and/.test(phrase.link) &&
    earlierPhrases.some(other => /\b(parts|teile)\b/i.test(other.text)) &&
    /\b[a-z]\d+$/i.test(previous!.text);
  return followsWord || followsPart || !isIdentified(phrase.resolution);
}

function isCodeCallOut(phrase: Phrase, index: number, phrases: readonly Phrase[]): boolean {
  const [previous, next] = [phrases[index - 1], phrases[index + 1]];
  const isInMix =
    phrase.link === 'plus' || next?.link === 'plus' || phrase.spans.some(isAmountSpan);
  const hasOtherPaint = phrases.some(other => other !== phrase && isIdentified(other.resolution));
  if (phrase.kind === 'number') {
    const isListed =
      phrase.link === 'and' ||
      phrase.link === 'comma' ||
      next?.link === 'and' ||
      next?.link === 'comma';
    return mayBePaintNumber(phrase) && (isInMix || isListed || !hasOtherPaint);
  }
  if (phrase.kind !== 'code') return phrase.kind === 'standard';
  if (isInMix) return true;
  if (!isBareNumber(phrase))
    return !(hasOtherPaint && isPartNumber(phrase, phrases.slice(0, index)));
  // The number of a step precedes its text, and "1 to 4" and "parts 3, 4" go on counting.
  const isStep =
    index === 0 && next !== undefined && !startsItem(next) && next.kind !== 'code' && hasOtherPaint;
  const isCounted =
    previous?.kind === 'number' &&
    !mayBePaintNumber(previous) &&
    !/colon|cell|aside/.test(phrase.link);
  const endsCount = phrase.link === 'then' && previous?.spans.at(-1)!.kind === 'number';
  return !isStep && !isCounted && !endsCount;
}

/** A usage such as "Leather" or a swatch's label such as "Blue" is also a paint's name. */
function selectName(item: readonly Phrase[]): Phrase | undefined {
  const names = item.filter(
    phrase =>
      phrase.kind === 'name' ||
      (phrase.kind === 'text' &&
        phrase.spans.some(isAmountSpan) &&
        phrase.spans.some(span => span.kind === 'word' && span.key.length > 3)),
  );
  const colonIndex = item.findIndex(phrase => phrase.link === 'colon');
  const isAfterColon = (phrase: Phrase): boolean =>
    colonIndex >= 0 && item.indexOf(phrase) >= colonIndex;
  const isDistinct = (phrase: Phrase): boolean =>
    isIdentified(phrase.resolution) && !isGenericName(phrase);
  const hasAmount = (phrase: Phrase): boolean => phrase.spans.some(isAmountSpan);
  const best = maxBy(
    names,
    name =>
      8 * Number(hasAmount(name)) +
      4 * Number(isDistinct(name)) +
      2 * Number(isAfterColon(name)) +
      Number(isIdentified(name.resolution)),
  );
  if (!best || hasAmount(best) || isAfterColon(best)) return best;
  const rivals = names.filter(
    name =>
      name !== best &&
      (isDistinct(name) || (name.start > best.start && isIdentified(name.resolution))),
  );
  if (rivals.length === 0) return best;
  return { ...best, resolution: createQuestion([best, ...rivals].map(name => name.resolution)) };
}

function splitItems(phrases: readonly Phrase[]): Phrase[][] {
  const items: Phrase[][] = [];
  for (const [index, phrase] of phrases.entries()) {
    // Names of two words, side by side in a recipe's columns, are no usages.
    const isNextName =
      /[\t/>→]/.test(phrase.spans[0]!.separator) &&
      [phrase, phrases[index - 1]].every(
        other =>
          other?.kind === 'name' &&
          other.spans.length > 1 &&
          isCertain(other.resolution) &&
          !isGenericName(other),
      );
    if (index === 0 || startsItem(phrase) || isNextName) items.push([phrase]);
    else items.at(-1)!.push(phrase);
  }
  return items;
}

function isUsageWord(phrase: Phrase, next: Phrase | undefined): boolean {
  const isInMix =
    phrase.link === 'plus' || next?.link === 'plus' || phrase.spans.some(isAmountSpan);
  const isWholeName =
    phrase.spans.length > 1 &&
    phrase.resolution.hasName &&
    phrase.resolution.otherSpans.length === 0;
  const mayBePaint =
    isInMix || isWholeName || isIdentified(phrase.resolution) || hasColorWord(phrase.text);
  return phrase.kind === 'name' && !mayBePaint;
}

/** Separates the paints of a line from its usage, its step number and the names of its codes. */
export function selectCallOuts(phrases: readonly Phrase[]): CallOut[] {
  const codes = phrases.filter(isCodeCallOut);
  const cellStarts = phrases.filter(({ spans }) => spans[0]!.separator.includes('\t'));
  const getCellIndex = ({ start }: Phrase): number =>
    cellStarts.filter(other => other.start <= start).length;
  const selected = splitItems(phrases).flatMap((item, index, items) => {
    const itemCodes = item.filter(phrase => codes.includes(phrase));
    const name = itemCodes.length === 0 ? selectName(item) : undefined;
    const isInMix = item[0]!.link === 'plus' || items[index + 1]?.[0]!.link === 'plus';
    // A column of names describes the codes in the other columns.
    const isCaption =
      name?.resolution.paints[0]?.code !== null &&
      name?.spans[0]!.kind !== 'brand' &&
      codes.every(code => getCellIndex(code) !== getCellIndex(name ?? code));
    const isSure =
      name &&
      !isCaption &&
      (name.spans.some(isAmountSpan) ||
        (isIdentified(name.resolution) && (isInMix || !isGenericName(name))));
    const paints = name && (codes.length === 0 || isSure) ? [name] : itemCodes;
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

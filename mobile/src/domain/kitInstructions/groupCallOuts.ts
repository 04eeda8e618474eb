import { groupBy, isEqual } from 'es-toolkit';

import { getPercentTotal } from './mixAmounts';
import type { CallOut } from './selectCallOuts';
import type { Paint } from '../catalog/paint';
import { getDeltaE } from '../color/deltaE';
import { isBareNumber } from '../paintText/line/readPhrases';
import { getCanonicalWords, getNameKey } from '../paintText/parseName';
import { createQuestion, isCertain } from '../paintText/resolution';

/** The components of one requirement, each with its alternatives. */
export type CallOutMix = CallOut[][];

export interface CallOutGroups {
  mixes: CallOutMix[];
  /** A number from an unknown column, or an alternative to a whole mix, which no requirement holds. */
  unused: CallOut[];
}

/** Makers' swatches of one color differ by up to about this much. */
const MAX_ALTERNATIVE_DELTA_E = 15;

function isSameColor(first: Paint, second: Paint): boolean {
  const [firstKey, secondKey] = [first, second].map(({ name }) =>
    getNameKey(getCanonicalWords(name)),
  );
  if (firstKey === secondKey || first.sameColorIds.includes(second.id)) return true;
  if (!first.lab || !second.lab || first.appearanceCategory !== second.appearanceCategory)
    return false;
  return getDeltaE(first.lab, second.lab) <= MAX_ALTERNATIVE_DELTA_E;
}

function haveSameColor(first: CallOut, second: CallOut): boolean {
  const [firstPaint, secondPaint] = [first.resolution.paints[0], second.resolution.paints[0]];
  return Boolean(firstPaint && secondPaint && isSameColor(firstPaint, secondPaint));
}

export function getStandardKey(callOuts: readonly CallOut[]): string | undefined {
  return callOuts.flatMap(({ spans }) => spans).find(span => span.kind === 'standard')?.key;
}

function getCodePrefix({ code }: Paint): string {
  return code?.replace(/\d+$/, '') ?? '';
}

/** Whether both start with the same prefix or brand, or both are only a number. */
function haveSameForm(first: CallOut, second: CallOut): boolean {
  return (
    first.spans[0]!.words[0] === second.spans[0]!.words[0] ||
    (isBareNumber(first) && isBareNumber(second))
  );
}

/** Paints of one range are different colors, and a comma can also separate two brands' paints. */
function canSubstitute(callOut: CallOut, earlier: CallOut): boolean {
  const { link, kind, resolution } = callOut;
  if (kind === 'standard' && earlier.kind === 'standard')
    return getStandardKey([callOut]) === getStandardKey([earlier]);
  if (kind === 'standard' || earlier.kind === 'standard') return link !== 'comma';
  if (!isCertain(resolution) || !isCertain(earlier.resolution))
    return (
      link !== 'comma' &&
      (callOut.cellIndex !== earlier.cellIndex || !haveSameForm(callOut, earlier))
    );

  const [paint, earlierPaint] = [resolution.paints[0]!, earlier.resolution.paints[0]!];
  if (paint === earlierPaint) return true;
  if (paint.type === earlierPaint.type)
    return paint.name === earlierPaint.name && getCodePrefix(paint) !== getCodePrefix(earlierPaint);
  if (kind === 'name' && paint.brand === earlierPaint.brand) return false;
  const mayBeEnumeration =
    link === 'comma' || (link === 'space' && earlier.spans.at(-1)!.kind === 'word');
  return !mayBeEnumeration || haveSameColor(callOut, earlier);
}

function isAlternative(alternatives: readonly CallOut[], callOut: CallOut): boolean {
  if (callOut.link === 'or') return true;
  if (callOut.link === 'and' || callOut.link === 'then') return false;
  return alternatives.every(earlier => canSubstitute(callOut, earlier));
}

function hasRatio({ spans }: CallOut): boolean {
  return spans.some(span => span.kind === 'ratio');
}

function continuesMix(mix: CallOutMix, callOut: CallOut, isMixLine: boolean): boolean {
  const { link } = callOut;
  if (link === 'plus' || link === 'or') return link === 'plus';
  const mixText = mix
    .flat()
    .map(other => other.text)
    .join(' ');
  const isTrace = callOut.text.includes(' 0%');
  if (hasRatio(callOut) && mix.at(-1)!.some(hasRatio))
    return isTrace || getPercentTotal(mixText) < 100;
  return (
    isMixLine &&
    link !== 'comma' &&
    !callOut.spans[0]!.separator.includes(';') &&
    !isAlternative(mix.at(-1)!, callOut)
  );
}

function groupCell(callOuts: readonly CallOut[], isMixLine: boolean): CallOutMix[] {
  const mixes: CallOutMix[] = [];
  for (const callOut of callOuts) {
    const mix = mixes.at(-1);
    if (mix && continuesMix(mix, callOut, isMixLine)) mix.push([callOut]);
    else if (mix && isAlternative(mix.at(-1)!, callOut)) mix.at(-1)!.push(callOut);
    else mixes.push([[callOut]]);
  }
  return mixes;
}

/** A column that repeats the shape of the ones before it holds their alternatives. */
function addCell({ mixes, unused }: CallOutGroups, cellMixes: CallOutMix[]): CallOutGroups {
  const getShape = (others: CallOutMix[]): number[] => others.map(mix => mix.length);
  if (
    mixes.length === 0 ||
    !isAlternative(mixes[0]![0]!, { ...cellMixes[0]![0]![0]!, link: 'cell' })
  ) {
    return { mixes: mixes.concat(cellMixes), unused };
  }
  if (!isEqual(getShape(mixes), getShape(cellMixes)))
    return { mixes, unused: unused.concat(cellMixes.flat(2)) };
  return {
    mixes: mixes.map((mix, mixIndex) =>
      mix.map((alternatives, index) => alternatives.concat(cellMixes[mixIndex]![index]!)),
    ),
    unused,
  };
}

/** A number without a brand can be from any maker's column, so the paint beside it has to confirm it. */
function checkBareNumber(callOut: CallOut, callOuts: readonly CallOut[]): CallOut {
  const hasBrand = callOuts.some(
    other =>
      other.cellIndex === callOut.cellIndex &&
      other.start < callOut.start &&
      other.spans[0]!.kind === 'brand',
  );
  if (hasBrand || !isBareNumber(callOut) || callOut.text.length > 4) return callOut;
  const index = callOuts.indexOf(callOut);
  const isBeside = (other: CallOut, otherIndex: number): boolean =>
    other.cellIndex !== callOut.cellIndex ||
    (other.spans.some(span => span.kind === 'code') &&
      ['space', 'slash', 'aside'].includes(callOuts[Math.max(index, otherIndex)]!.link));
  const others = callOuts.filter(
    (other, otherIndex) =>
      other !== callOut && other.kind !== 'standard' && isBeside(other, otherIndex),
  );
  const isConfirmed =
    others.length === 0 ||
    others.some(
      other => !isBareNumber(other) && isCertain(other.resolution) && haveSameColor(callOut, other),
    );
  return isConfirmed ? callOut : { ...callOut, resolution: createQuestion([callOut.resolution]) };
}

/** isMixLine tells that the line has a ratio or the word "mix", which join paints without a plus. */
export function groupCallOuts(callOuts: readonly CallOut[], isMixLine: boolean): CallOutGroups {
  const checkedCallOuts = callOuts.map(callOut => checkBareNumber(callOut, callOuts));
  return Object.values(groupBy(checkedCallOuts, callOut => callOut.cellIndex))
    .map(cellCallOuts => groupCell(cellCallOuts, isMixLine))
    .reduce(addCell, { mixes: [], unused: [] });
}

import { groupBy, partition, sumBy } from 'es-toolkit';

import { getPercentTotal } from './mixAmounts';
import type { CallOut } from './selectCallOuts';
import type { Paint } from '../catalog/paint';
import { getDeltaE } from '../color/deltaE';
import { memoizeByReference } from '../memoizeByReference';
import { isBareNumber } from '../paintText/line/readPhrases';
import { getCanonicalWords, getNameKey } from '../paintText/parseName';
import { createQuestion, isCertain } from '../paintText/resolution';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

/** The components of one requirement, each with its alternatives. */
export type CallOutMix = CallOut[][];

export interface CallOutGroups {
  mixes: CallOutMix[];
  /** A number from an unknown column, or an alternative to a whole mix, which no requirement holds. */
  unused: CallOut[];
}

/** Makers' swatches of one color differ by up to about this much. */
const MAX_ALTERNATIVE_DELTA_E = 15;

const getPaintNameKey = memoizeByReference(({ name }: Paint) =>
  getNameKey(getCanonicalWords(name)),
);

function isSameColor(first: Paint, second: Paint): boolean {
  if (getPaintNameKey(first) === getPaintNameKey(second)) return true;
  if (first.sameColorIds.includes(second.id)) return true;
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

const getCallOutPercent = memoizeByReference(({ text }: CallOut) => getPercentTotal(text));

function hasRatio({ spans }: CallOut): boolean {
  return spans.some(span => span.kind === 'ratio');
}

function continuesMix(mix: CallOutMix, callOut: CallOut, isMixLine: boolean): boolean {
  const { link } = callOut;
  if (link === 'plus' || link === 'or') return link === 'plus';
  if (hasRatio(callOut) && mix.at(-1)!.some(hasRatio)) {
    const isTrace = callOut.text.includes(' 0%');
    return isTrace || sumBy(mix.flat(), getCallOutPercent) < 100;
  }
  return (
    isMixLine &&
    link !== 'comma' &&
    !callOut.spans[0]!.separator.includes(';') &&
    !isAlternative(mix.at(-1)!, callOut)
  );
}

function* groupCell(callOuts: readonly CallOut[], isMixLine: boolean): SlicedTask<CallOutMix[]> {
  const mixes: CallOutMix[] = [];
  for (const callOut of callOuts) {
    const mix = mixes.at(-1);
    if (mix && continuesMix(mix, callOut, isMixLine)) mix.push([callOut]);
    else if (mix && isAlternative(mix.at(-1)!, callOut)) mix.at(-1)!.push(callOut);
    else mixes.push([[callOut]]);
    yield 0;
  }
  return mixes;
}

/** A column that repeats the shape of the ones before it holds their alternatives. */
function addCell({ mixes, unused }: CallOutGroups, cellMixes: CallOutMix[]): CallOutGroups {
  if (
    mixes.length === 0 ||
    !isAlternative(mixes[0]![0]!, { ...cellMixes[0]![0]![0]!, link: 'cell' })
  ) {
    return { mixes: mixes.concat(cellMixes), unused };
  }
  const haveSameShape =
    mixes.length === cellMixes.length &&
    mixes.every((mix, index) => mix.length === cellMixes[index]!.length);
  if (!haveSameShape) return { mixes, unused: unused.concat(cellMixes.flat(2)) };
  return {
    mixes: mixes.map((mix, mixIndex) =>
      mix.map((alternatives, index) => alternatives.concat(cellMixes[mixIndex]![index]!)),
    ),
    unused,
  };
}

/** Whether other is in another cell than number, or is a code that no list punctuation sets off. */
function isBeside(number: CallOut, other: CallOut): boolean {
  if (other.cellIndex !== number.cellIndex) return true;
  const { link } = other.start > number.start ? other : number;
  return (
    ['space', 'slash', 'aside'].includes(link) && other.spans.some(span => span.kind === 'code')
  );
}

/** A number without a brand can be from any maker's column, so the paint beside it has to confirm it. */
function* checkBareNumbers(callOuts: readonly CallOut[]): SlicedTask<CallOut[]> {
  const [numbers, others] = partition(callOuts, isBareNumber);
  const areInOneCell = numbers.every(({ cellIndex }) => cellIndex === numbers[0]!.cellIndex);

  function isConfirmed(number: CallOut): boolean {
    const hasBrand = others.some(
      ({ cellIndex, start, spans }) =>
        cellIndex === number.cellIndex && start < number.start && spans[0]!.kind === 'brand',
    );
    if (hasBrand || number.text.length > 4) return true;
    const neighbors = others.filter(other => other.kind !== 'standard' && isBeside(number, other));
    if (neighbors.length === 0) return areInOneCell;
    return neighbors.some(other => isCertain(other.resolution) && haveSameColor(number, other));
  }

  const checkedCallOuts: CallOut[] = [];
  for (const callOut of callOuts) {
    const isQuestion = isBareNumber(callOut) && !isConfirmed(callOut);
    checkedCallOuts.push(
      isQuestion ? { ...callOut, resolution: createQuestion([callOut.resolution]) } : callOut,
    );
    yield 0;
  }
  return checkedCallOuts;
}

/** isMixLine tells that the line has a ratio or the word "mix", which join paints without a plus. */
export function* groupCallOuts(
  callOuts: readonly CallOut[],
  isMixLine: boolean,
): SlicedTask<CallOutGroups> {
  const callOutsByCell = groupBy(yield* checkBareNumbers(callOuts), callOut => callOut.cellIndex);
  let groups: CallOutGroups = { mixes: [], unused: [] };
  for (const cellCallOuts of Object.values(callOutsByCell)) {
    groups = addCell(groups, yield* groupCell(cellCallOuts, isMixLine));
  }
  return groups;
}

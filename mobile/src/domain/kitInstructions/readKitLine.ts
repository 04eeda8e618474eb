import { groupBy, keyBy, sumBy, uniq, upperFirst } from 'es-toolkit';

import { extractUsage } from './extractUsage';
import { type CallOutMix, getStandardKey, groupCallOuts } from './groupCallOuts';
import { getAmounts, isAmountSpan, type MixRatio, readMixAmounts } from './mixAmounts';
import type { PhrasedLine } from './readKitPhrases';
import { type CallOut, selectCallOuts } from './selectCallOuts';
import type { Catalog } from '../catalog/catalog';
import { isMainBrand } from '../catalog/isMainBrand';
import type { Paint } from '../catalog/paint';
import { MAX_USAGE_LENGTH, type Mix } from '../inventory/paintRequirement';
import { memoizeByReference } from '../memoizeByReference';
import type { PaintResolver } from '../paintText/createPaintResolver';
import { isBareNumber, type Phrase, startsItem } from '../paintText/line/readPhrases';
import { normalizeCode } from '../paintText/normalize';
import { isCertain, isIdentified } from '../paintText/resolution';
import { isPaintDescriptor, joinText } from '../paintText/tokenize';
import { hasColorWord } from '../paintText/vocabulary';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export interface KitComponent {
  /** The certain alternatives. Without them and a standard, the component is a question. */
  paints: Paint[];
  standard: string | null;
  query: string;
  suggestions: Paint[];
  parts: number;
  isTrace?: boolean;
}

export interface KitMix {
  usage: string | null;
  mixUnit?: Mix['mixUnit'];
  components: KitComponent[];
}

export interface LineReading {
  mixes: KitMix[];
  /** The codes and amounts that no mix holds. */
  unusedTexts: string[];
  /** Whether the line may as well be a title, such as "Tiger 131" or "Cockpit". */
  mayBeTitle: boolean;
}

const MIX_WORD_PATTERN =
  /\b(mix|mixed|mixture|mischen|mischung|gemischt|mélanger?|mezclar?)\b|混色/i;
/** "3:1", "50% 50%" and "with 20%". */
const MIX_AMOUNT_PATTERN = /\d:\d|\d% \d+%|\b(with|mit|avec|con) +\d+ ?%/i;
const THINNER_PATTERN = /thin|verdünn|dilu/i;
const MAX_COMPONENT_COUNT = 8;

const groupStandardsByKey = memoizeByReference(({ standards }: Catalog) =>
  groupBy(standards, ({ code }) => normalizeCode(code)),
);

function getQuery({ spans }: CallOut): string {
  return joinText(spans.filter(isPaintDescriptor));
}

function isPaint(callOut: CallOut): boolean {
  return callOut.kind !== 'standard' && isCertain(callOut.resolution);
}

function mayBeTitle({ kind, resolution, spans, text }: CallOut): boolean {
  const hasPaintSigns =
    isIdentified(resolution) ||
    kind === 'standard' ||
    spans.some(isAmountSpan) ||
    hasColorWord(text);
  return !hasPaintSigns && spans.some(span => span.kind === 'word');
}

/** A code in another brand's column shows that the cells of its row are shifted. */
function isInOtherBrandColumn({ spans, resolution }: CallOut, resolver: PaintResolver): boolean {
  const [brand, code] = spans;
  if (brand?.kind !== 'brand' || code?.kind !== 'code' || isCertain(resolution)) return false;
  const { paints } = resolver.resolveSpans([code]);
  return paints.some(paint => !brand.types.includes(paint.type!) && isMainBrand(paint.brand));
}

function createKitComponent(
  alternatives: readonly CallOut[],
  resolver: PaintResolver,
): KitComponent {
  const standardKey = getStandardKey(alternatives);
  const standard = standardKey && groupStandardsByKey(resolver.catalog)[standardKey]?.[0]!.code;
  const isShifted = alternatives.some(callOut => isInOtherBrandColumn(callOut, resolver));
  const paints = isShifted
    ? []
    : uniq(alternatives.filter(isPaint).flatMap(({ resolution }) => resolution.paints));
  const suggest = (callOut: CallOut): Paint[] =>
    callOut.resolution.reason === 'conflict'
      ? callOut.resolution.paints
      : resolver.searchSimilarNames(callOut).paints;
  return {
    paints,
    standard:
      standard && resolver.catalog.getPaintsWithStandard(standard).length > 0 ? standard : null,
    query: getQuery(alternatives[0]!),
    suggestions: paints.length > 0 ? [] : uniq(alternatives.flatMap(suggest)),
    parts: 1,
  };
}

/** Returns the uncertain alternatives of a component that raises no question about them. */
function getUnusedQueries(
  alternatives: readonly CallOut[],
  { paints, standard }: KitComponent,
): string[] {
  if (paints.length === 0 && !standard) return [];
  return alternatives
    .filter(callOut => callOut.kind !== 'standard' && !isPaint(callOut))
    .map(getQuery);
}

/** The phrases of a mix start with the first item after the previous mix, or else with its paint. */
function splitPhrasesByMix(phrases: readonly Phrase[], mixes: readonly CallOutMix[]): Phrase[][] {
  const phraseLists: Phrase[][] = [[]];
  for (const phrase of phrases) {
    const lastCallOut = mixes[phraseLists.length - 1]?.at(-1)!.at(-1);
    const nextCallOut = mixes[phraseLists.length]?.[0]![0];
    const startsNextMix =
      nextCallOut &&
      (phrase.start === nextCallOut.start ||
        (phrase.start > lastCallOut!.start && startsItem(phrase)));
    if (startsNextMix) phraseLists.push([]);
    phraseLists.at(-1)!.push(phrase);
  }
  return phraseLists;
}

/** Whether phrase has a number that is no paint, and so may be an amount in an unknown notation. */
function hasUnreadAmount(phrase: Phrase, mix: CallOutMix): boolean {
  const isComponent = mix.some(
    alternatives => alternatives.length === 1 && alternatives[0]!.start === phrase.start,
  );
  const isUnassignedNumber = isBareNumber(phrase) && !isCertain(phrase.resolution) && !isComponent;
  return isUnassignedNumber || phrase.spans.some(span => span.kind === 'volume');
}

/** Returns null rather than a ratio that phrases, which surround mix, may contradict. */
function readRatio(mix: CallOutMix, phrases: readonly Phrase[]): MixRatio | null {
  const componentSpans = mix.map(
    alternatives => alternatives.find(({ spans }) => spans.some(isAmountSpan))?.spans ?? [],
  );
  const callOutStarts = new Set(mix.flat().map(callOut => callOut.start));
  const otherSpans = phrases
    .filter(phrase => !callOutStarts.has(phrase.start))
    .flatMap(phrase => phrase.spans);
  const amountCount = getAmounts(otherSpans.concat(...componentSpans)).length;
  if (amountCount < mix.length && phrases.some(phrase => hasUnreadAmount(phrase, mix))) return null;
  return readMixAmounts(componentSpans, otherSpans);
}

export function* readKitLine(
  { text, sourceText, phrases }: PhrasedLine,
  resolver: PaintResolver,
): SlicedTask<LineReading> {
  const callOuts = selectCallOuts(phrases);
  const callOutByStart = keyBy(callOuts, callOut => callOut.start);
  const isMixLine =
    (MIX_WORD_PATTERN.test(text) || MIX_AMOUNT_PATTERN.test(text)) && !THINNER_PATTERN.test(text);
  const groups = yield* groupCallOuts(callOuts, isMixLine);
  const phraseLists = splitPhrasesByMix(phrases, groups.mixes);
  const unusedTexts = groups.unused.map(callOut => callOut.text);
  const mixes: KitMix[] = [];
  for (const [mixIndex, mix] of groups.mixes.entries()) {
    const mixPhrases = phraseLists[mixIndex]!;
    const usage = extractUsage(text, mixPhrases, callOutByStart);
    const ratio = mix.length > 1 ? readRatio(mix, mixPhrases) : null;
    const components: KitComponent[] = [];
    for (const [index, alternatives] of mix.entries()) {
      components.push({ ...createKitComponent(alternatives, resolver), ...ratio?.amounts[index] });
      yield 0;
    }
    if (ratio) {
      mixes.push({ usage, mixUnit: ratio.mixUnit, components });
    } else {
      // The paints of a mix with unclear amounts are still needed, but no ratio is invented.
      mixes.push(...components.map(component => ({ usage, components: [component] })));
      if (mix.length > 1) unusedTexts.push(sourceText);
    }
    unusedTexts.push(
      ...components.flatMap((component, index) => getUnusedQueries(mix[index]!, component)),
    );
  }
  // In "Leather: Dryad Bark, then Agrax Earthshade", the usage is that of both.
  const sharedUsage = phrases[0]?.start === callOuts[0]?.start ? null : mixes[0]?.usage;
  return {
    mixes: mixes.map(mix => ({ ...mix, usage: mix.usage ?? sharedUsage ?? null })),
    unusedTexts,
    mayBeTitle: callOuts.every(mayBeTitle),
  };
}

/** Reads "A 75% + B 25% underside" as a mix of earlier lines. Returns null for any other line. */
export function readLabelMix(
  text: string,
  mixByLabel: ReadonlyMap<string, KitMix>,
  resolver: PaintResolver,
): LineReading | null {
  if (!text.includes('+')) return null;
  const partSpans = text.split('+').map(part => resolver.labelSpans(part));
  const labelSpans = partSpans.map(spans => spans.find(span => mixByLabel.has(span.text)));
  const ratio = labelSpans.every(Boolean) && readMixAmounts(partSpans, []);
  if (!ratio) return null;
  const mixes = labelSpans.map(span => mixByLabel.get(span!.text)!);
  const totals = mixes.map(mix => sumBy(mix.components, ({ parts }) => parts));
  const scale =
    ratio.mixUnit === 'percent' ? 1 : totals.reduce((product, total) => product * total);
  const components = mixes.flatMap((mix, index) => {
    const { parts, ...trace } = ratio.amounts[index]!;
    return mix.components.map(component => ({
      ...component,
      ...trace,
      parts: (component.parts * parts * scale) / totals[index]!,
    }));
  });
  if (components.length > MAX_COMPONENT_COUNT) return null;
  const usage = joinText(
    partSpans.flat().filter(span => isPaintDescriptor(span) && !labelSpans.includes(span)),
  );
  const mix = {
    usage: upperFirst(usage).slice(0, MAX_USAGE_LENGTH) || null,
    mixUnit: ratio.mixUnit,
    components,
  };
  return { mixes: [mix], unusedTexts: [], mayBeTitle: false };
}

import { sumBy, uniq, upperFirst } from 'es-toolkit';

import { extractUsage } from './extractUsage';
import { type CallOutMix, getStandardKey, groupCallOuts } from './groupCallOuts';
import { isAmountSpan, readMixAmounts } from './mixAmounts';
import type { PhrasedLine } from './readKitPhrases';
import { type CallOut, selectCallOuts } from './selectCallOuts';
import { isMainBrand } from '../catalog/isMainBrand';
import type { Paint } from '../catalog/paint';
import { MAX_USAGE_LENGTH, type Mix } from '../inventory/paintRequirement';
import type { PaintResolver } from '../paintText/createPaintResolver';
import { type Phrase, startsItem } from '../paintText/line/readPhrases';
import { normalizeCode } from '../paintText/normalize';
import { isCertain, isIdentified } from '../paintText/resolution';
import { isPaintDescriptor, joinText } from '../paintText/tokenize';
import { hasColorWord } from '../paintText/vocabulary';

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
  mixUnit: Mix['mixUnit'];
  components: KitComponent[];
}

export interface LineReading {
  mixes: KitMix[];
  /** The codes and amounts that no mix holds. */
  unusedTexts: string[];
  /** Whether the line may as well be a title, such as "Tiger 131" or "Cockpit". */
  isDoubtful: boolean;
}

const MIX_WORD_PATTERN =
  /\b(mix|mixed|mixture|mischen|mischung|gemischt|mélanger?|mezclar?)\b|\d:\d|混色/i;
const THINNER_PATTERN = /thin|verdünn|dilu/i;
const MAX_COMPONENT_COUNT = 8;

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

function createKitComponent(
  alternatives: readonly CallOut[],
  resolver: PaintResolver,
): KitComponent {
  const standardKey = getStandardKey(alternatives);
  const standard =
    standardKey &&
    resolver.catalog.standards.find(({ code }) => normalizeCode(code) === standardKey)?.code;
  // A code in another brand's column shows that the row is shifted.
  const isShifted = alternatives.some(
    ({ spans: [brand, code], resolution }) =>
      brand!.kind === 'brand' &&
      code?.kind === 'code' &&
      !isCertain(resolution) &&
      resolver
        .resolveSpans([code])
        .paints.some(paint => !brand!.types.includes(paint.type!) && isMainBrand(paint.brand)),
  );
  const paints = isShifted
    ? []
    : uniq(alternatives.filter(isPaint).flatMap(({ resolution }) => resolution.paints));
  const suggest = ({ resolution, text, context }: CallOut): Paint[] =>
    resolution.hasCode || resolution.reason === 'conflict'
      ? resolution.paints
      : resolver.resolveText(text, context).paints;
  return {
    paints,
    standard:
      standard && resolver.catalog.getPaintsWithStandard(standard).length > 0 ? standard : null,
    query: getQuery(alternatives[0]!),
    suggestions: paints.length > 0 ? [] : uniq(alternatives.flatMap(suggest)),
    parts: 1,
  };
}

/** Returns the phrases from the item in which mix starts to the item in which nextMix starts. */
function getPhrasesOfMix(
  phrases: readonly Phrase[],
  mixes: readonly CallOutMix[],
  mixIndex: number,
): Phrase[] {
  const [start = 0, end = Infinity] = [mixIndex, mixIndex + 1].map(index => {
    const [previous, first] = [mixes[index - 1]?.flat().at(-1), mixes[index]?.[0]![0]];
    if (!previous || !first) return undefined;
    const between = phrases.filter(
      phrase => phrase.start > previous.start && phrase.start <= first.start,
    );
    return (between.find(startsItem) ?? first).start;
  });
  return phrases.filter(phrase => phrase.start >= start && phrase.start < end);
}

export function readKitLine({ text, phrases }: PhrasedLine, resolver: PaintResolver): LineReading {
  const callOuts = selectCallOuts(phrases);
  const isMixLine = MIX_WORD_PATTERN.test(text) && !THINNER_PATTERN.test(text);
  const groups = groupCallOuts(callOuts, isMixLine);
  const unusedTexts = groups.unused.map(callOut => callOut.text);
  const mixes = groups.mixes.flatMap((mix, mixIndex): KitMix[] => {
    const mixPhrases = getPhrasesOfMix(phrases, groups.mixes, mixIndex);
    const otherSpans = mixPhrases
      .filter(phrase => !callOuts.some(({ start }) => start === phrase.start))
      .flatMap(phrase => phrase.spans);
    const componentSpans = mix.map(
      alternatives => alternatives.find(({ spans }) => spans.some(isAmountSpan))?.spans ?? [],
    );
    const ratio = mix.length > 1 ? readMixAmounts(componentSpans, otherSpans) : undefined;
    if (ratio === null)
      unusedTexts.push(
        otherSpans
          .concat(...componentSpans)
          .filter(isAmountSpan)
          .map(span => span.text)
          .join(' '),
      );
    const components = mix.map((alternatives, index) => {
      const component = createKitComponent(alternatives, resolver);
      const unused = alternatives.filter(
        callOut => callOut.kind !== 'standard' && !isPaint(callOut),
      );
      if (component.paints.length > 0 || component.standard)
        unusedTexts.push(...unused.map(getQuery));
      return { ...component, ...ratio?.amounts[index] };
    });
    const usage = extractUsage(text, mixPhrases, callOuts);
    // The paints of a mix whose amounts do not add up are still needed, but no ratio is invented.
    const componentLists = ratio === null ? components.map(component => [component]) : [components];
    return componentLists.map(list => ({ usage, mixUnit: ratio?.mixUnit, components: list }));
  });
  const isDoubtful = callOuts.every(mayBeTitle);
  // In "Leather: Dryad Bark, then Agrax Earthshade", the usage is that of both.
  const sharedUsage = phrases[0]?.start === callOuts[0]?.start ? null : mixes[0]?.usage;
  return {
    mixes: mixes.map(mix => ({ ...mix, usage: mix.usage ?? sharedUsage ?? null })),
    unusedTexts,
    isDoubtful,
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
  return { mixes: [mix], unusedTexts: [], isDoubtful: false };
}

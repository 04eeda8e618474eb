import { PART_NUMBER_PATTERN } from './selectCallOuts';
import type { KitLine } from './splitKitLines';
import type { PaintResolver } from '../paintText/createPaintResolver';
import { getPaintBrandOfKitMaker } from '../paintText/kitMakers';
import { getStatedBrandIds } from '../paintText/labelSpans';
import { inferContext, resolveBrandInitial } from '../paintText/line/listContext';
import {
  createPhrase,
  isBareNumber,
  type Phrase,
  readPhrases,
} from '../paintText/line/readPhrases';
import type { PaintContext } from '../paintText/parseQuery';
import { createQuestion, isCertain, isIdentified } from '../paintText/resolution';
import { isAppearanceWord, STOP_WORDS } from '../paintText/vocabulary';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

export interface PhrasedLine extends KitLine {
  phrases: Phrase[];
}

/** The phrases of one line that are codes, and those among them that have the form of H12. */
interface LineCodes {
  codes: Phrase[];
  aqueousCodes: Phrase[];
}

/** Other brands use codes such as X-1 and C33 too, but an instruction sheet means these. */
const USUAL_BRANDS = 'Tamiya, Mr Hobby, Italeri';
const SCALE_PATTERN = /\b1[:/]\d{2,4}\b(?![:/])/g;
/** A Japanese negation follows its paint, so that alternative matches from the start of the line. */
const EXCLUSION_PATTERN =
  /\b(?:not|don['’]t|never|avoid|except|instead of|rather than|nicht|kein|(?:an)?statt|außer|pas|sauf|au lieu d[eu]|no us[ae]r?|excepto|en (?:vez|lugar) de)\b|^.*(?:使わない|使用しない|ではなく|代わり)/i;

function hasCodeSpan({ spans }: Phrase): boolean {
  return spans.some(span => span.kind === 'code');
}

/** Returns the context of a line that holds only brands, such as "Humbrol paints:". */
function parseBrandHeading(text: string, resolver: PaintResolver): PaintContext | null {
  if (resolver.isBrand(text)) return resolver.resolveBrand(text);
  const spans = resolver.labelSpans(text);
  const brandIds = getStatedBrandIds(spans);
  const isHeading = spans.every(
    span =>
      span.kind === 'brand' ||
      span.kind === 'range' ||
      STOP_WORDS.has(span.words[0]!) ||
      (span.kind === 'word' && text.endsWith(':')),
  );
  return isHeading && brandIds.length > 0 ? { brandIds } : null;
}

/** A coined name such as Macragge Blue needs no punctuation to set it off from its sentence. */
function resolveNameInProse(phrase: Phrase, resolver: PaintResolver): Phrase {
  const {
    spans,
    context,
    resolution: { paints, otherSpans },
  } = phrase;
  const nameSpans = spans.filter(span => !otherSpans.includes(span));
  const mayContinueName = otherSpans.some(
    span => span.kind === 'number' || span.words.some(isAppearanceWord),
  );
  const isCoined = paints[0]!.code === null && paints[0]!.name.includes(' ');
  if (!isCoined || mayContinueName || isIdentified(resolver.resolveSpans(otherSpans, context)))
    return phrase;
  return { ...phrase, resolution: { ...resolver.resolveSpans(nameSpans, context), otherSpans } };
}

/** Resolves an uncertain phrase in the context that its line, or else the whole list, suggests. */
function resolveInContext(
  phrase: Phrase,
  hasOtherCodes: boolean,
  listContext: PaintContext,
  resolver: PaintResolver,
): Phrase {
  const { spans, context, resolution } = phrase;
  // One name stands for the codes of several brands, which each call their paint differently.
  const hasSharedName = hasOtherCodes && phrase.link !== 'comma' && phrase.start > 0;
  if (resolution.reason === 'conflict' && hasSharedName) {
    const codeSpans = spans.filter(span => span.kind !== 'word');
    return { ...phrase, resolution: resolver.resolveSpans(codeSpans, context) };
  }
  if (hasCodeSpan(phrase) && (!hasOtherCodes || spans[0]!.kind === 'code'))
    return createPhrase(phrase, spans, parseBrandHeading(USUAL_BRANDS, resolver) ?? {}, resolver);
  if (resolution.reason === 'similarName') return resolveNameInProse(phrase, resolver);
  // Two ranges can translate one English name differently.
  if (resolution.reason === 'severalPaints' && !resolution.hasCode && context.typeIds?.length)
    return { ...phrase, resolution: resolver.resolveText(resolution.paints[0]!.name, context) };
  const listBrandIds = isBareNumber(phrase) || hasOtherCodes ? [] : listContext.brandIds;
  const brandIds = context.brandIds ?? listBrandIds;
  return createPhrase(phrase, spans, { brandIds, typeIds: listContext.typeIds }, resolver);
}

/** Returns phrase, or a more certain reading of it. */
function refinePhrase(
  phrase: Phrase,
  { codes, aqueousCodes }: LineCodes,
  listContext: PaintContext,
  resolver: PaintResolver,
): Phrase {
  const { spans, context, resolution } = phrase;
  const hasOtherCodes = codes.some(other => other !== phrase);
  if (hasCodeSpan(phrase) && (!hasOtherCodes || !/\bH ?\d/.test(phrase.text))) {
    const withInitial = resolveBrandInitial(phrase, resolver);
    if (withInitial !== phrase) return withInitial;
  }
  // "H12 33" pairs the aqueous color with Mr Color.
  const isNumber = phrase.kind === 'code' && !hasCodeSpan(phrase) && spans[0]!.kind !== 'brand';
  if (isNumber && !context.brandIds && aqueousCodes.some(other => other !== phrase))
    return createPhrase(phrase, spans, resolver.resolveBrand('Mr Color') ?? {}, resolver);
  if (isCertain(resolution) || phrase.kind === 'text') return phrase;
  const refined = resolveInContext(phrase, hasOtherCodes, listContext, resolver);
  return isCertain(refined.resolution) ? refined : phrase;
}

function convertToQuestion(phrase: Phrase): Phrase {
  return { ...phrase, resolution: createQuestion([phrase.resolution]) };
}

/** A paint after "do not use" or "instead of" may not be needed. */
function checkExclusions(line: PhrasedLine): PhrasedLine {
  const exclusionIndex = line.text.search(EXCLUSION_PATTERN);
  if (exclusionIndex < 0) return line;
  const isExcluded = ({ resolution, spans }: Phrase): boolean =>
    isCertain(resolution) &&
    spans.some(span => span.start >= exclusionIndex && !resolution.otherSpans.includes(span));
  const phrases = line.phrases.map(phrase =>
    isExcluded(phrase) ? convertToQuestion(phrase) : phrase,
  );
  return { ...line, phrases };
}

/** Among part numbers such as A3 and B12, as a PDF's drawings give them, C5 may be one too. */
function checkPartNumbers(lines: PhrasedLine[]): PhrasedLine[] {
  const partLines = lines.filter(line => PART_NUMBER_PATTERN.test(line.text));
  if (partLines.every(line => line.phrases.every(phrase => isCertain(phrase.resolution))))
    return lines;
  return lines.map(line =>
    partLines.includes(line) ? { ...line, phrases: line.phrases.map(convertToQuestion) } : line,
  );
}

/** Omits the headings, whose brand replaces the kit maker's for the lines below. */
export function* readKitPhrases(
  lines: readonly KitLine[],
  kitMaker: string,
  resolver: PaintResolver,
): SlicedTask<PhrasedLine[]> {
  let context: PaintContext = resolver.resolveBrand(getPaintBrandOfKitMaker(kitMaker)) ?? {};
  const firstLines: PhrasedLine[] = [];
  for (const line of lines) {
    const heading = parseBrandHeading(line.text, resolver);
    const text = line.text.replace(SCALE_PATTERN, '');
    if (heading) context = heading;
    else firstLines.push({ ...line, text, phrases: yield* readPhrases(text, context, resolver) });
    yield 0;
  }

  const resolutions = firstLines
    .flatMap(line => line.phrases)
    .filter(phrase => phrase.kind === 'code' || phrase.spans.length > 1)
    .map(phrase => phrase.resolution);
  const listContext = inferContext(resolutions.filter(isCertain).map(({ paints }) => paints));
  const phrasedLines: PhrasedLine[] = [];
  for (const line of firstLines) {
    const codes = line.phrases.filter(phrase => phrase.kind === 'code');
    const aqueousCodes = codes.filter(code => /^H ?\d/.test(code.text));
    const phrases: Phrase[] = [];
    for (const phrase of line.phrases) {
      phrases.push(refinePhrase(phrase, { codes, aqueousCodes }, listContext, resolver));
      yield 0;
    }
    phrasedLines.push({ ...line, phrases });
  }
  return checkPartNumbers(phrasedLines.map(checkExclusions));
}

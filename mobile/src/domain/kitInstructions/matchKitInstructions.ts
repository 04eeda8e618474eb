import { uniq } from 'es-toolkit';

import type { KitReview } from './kitReview';
import { type KitMix, readKitLine, readLabelMix } from './readKitLine';
import { readKitPhrases } from './readKitPhrases';
import { splitKitLines } from './splitKitLines';
import { createComponent } from '../inventory/paintRequirement';
import type { StashIndex } from '../models/stashIndex';
import type { PaintResolver } from '../paintText/createPaintResolver';
import { isCertain } from '../paintText/resolution';
import type { SlicedTask } from '../scheduling/runInTimeSlices';

interface MatchContext {
  resolver: PaintResolver;
  stash: StashIndex;
  kitMaker: string | null;
  createUuid: () => string;
}

export const MAX_INSTRUCTIONS_LENGTH = 5000;
const MAX_SUGGESTION_COUNT = 3;

/** Adds the requirement for mix, and a question for each of its components without a paint. */
function addMix(review: KitReview, mix: KitMix, lineText: string, context: MatchContext): void {
  const id = context.createUuid();
  const components = mix.components.map(
    ({ paints, query, suggestions, ...fields }, componentIndex) => {
      if (paints.length === 0 && fields.standard === null) {
        const question = { requirementId: id, componentIndex, lineText, query };
        review.questions.push({
          ...question,
          suggestions: suggestions.slice(0, MAX_SUGGESTION_COUNT),
        });
      }
      // The first alternative is the one to buy.
      const paintIds = [...paints].sort(context.stash.comparePurchases).map(paint => paint.id);
      return createComponent({ ...fields, paintIds });
    },
  );
  const unit = mix.mixUnit === 'percent' && { mixUnit: mix.mixUnit };
  review.requirements.push({ id, usage: mix.usage, ...unit, components });
}

/** Converts a pasted paint list to requirements. Throws InputError for a line over the limit. */
export function* matchKitInstructions(text: string, context: MatchContext): SlicedTask<KitReview> {
  const { resolver, kitMaker } = context;
  const lines = yield* readKitPhrases(
    yield* splitKitLines(text, resolver),
    kitMaker ?? '',
    resolver,
  );
  const firstPaintIndex = lines.findIndex(line =>
    line.phrases.some(phrase => isCertain(phrase.resolution)),
  );
  const review: KitReview = { requirements: [], questions: [], skippedTexts: [] };
  const mixByLabel = new Map<string, KitMix>();

  for (const [index, line] of lines.entries()) {
    const { mixes, unusedTexts, mayBeTitle } =
      readLabelMix(line.text, mixByLabel, resolver) ?? (yield* readKitLine(line, resolver));
    // A title with a number stands above the paints, and a section's title has none.
    const isTitle =
      mayBeTitle &&
      (index < firstPaintIndex ||
        (firstPaintIndex >= 0 && line.phrases.length === 1 && !/\d/.test(line.text)));
    if (mixes.length === 0 || isTitle) {
      review.skippedTexts.push(line.sourceText);
    } else {
      for (const mix of mixes) addMix(review, mix, line.sourceText, context);
      review.skippedTexts.push(...unusedTexts);
      if (line.label) mixByLabel.set(line.label, mixes[0]!);
    }
    yield index / lines.length;
  }
  return { ...review, skippedTexts: uniq(review.skippedTexts) };
}

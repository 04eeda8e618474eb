import { sum } from 'es-toolkit';

import type { Mix, RequirementComponent } from '../inventory/paintRequirement';
import type { Span } from '../paintText/labelSpans';

type Amount = Pick<RequirementComponent, 'parts' | 'isTrace'>;

const TRACE =
  'a? ?(?:very )?(?:small|tiny) (?:amount|quantity)(?: of)?|a little|a (?:touch|drop|dash|hint|few drops)(?: of)?|' +
  'trace|etwas|ein wenig|un peu(?: de)?|un poco(?: de)?';

/** Each notation becomes one that the tokenizer labels as a ratio. A trace becomes 0%. */
const REPLACEMENTS: [RegExp, string][] = [
  [new RegExp(`\\b(?:${TRACE})\\b|(?:極|ごく)?少量|微量|少々`, 'gi'), ' 0% '],
  // XF-66:3
  [/([a-z]-?\d{1,3}|\d\.\d{3}|\b[a-z]):(\d\d?)(?![\d.:%])/gi, '$1 $2 parts'],
  // 7 : 3
  [/(?<![\w.-])(\d\d?) : (?=\d)/g, '$1:'],
  // A 50/50 mix
  [/\b(50\/50|60\/40|40\/60|70\/30|30\/70|75\/25|25\/75|80\/20|20\/80|90\/10)\b/g, '$1%'],
  [/\b(\d\d)\/(\d\d) ?%/g, '$1% $2%'],
  [/\b(\d\d?) (?:drops?|tropfen|partes?)\b/gi, '$1 parts'],
  [/(%|parts?) (?:of|de) /gi, '$1 '],
  [/\ban? (?=\d+[%:])/g, ''],
];

/** In a mix, a digit beside a code counts parts: "2 XF-61 + XF-4 (1)". */
const BARE_PARTS_PATTERN =
  /(?<=(?:[a-z]-?\d{1,3}|\d\.\d{3}) \(?)\d(?=\)|$| ?[+:\t](?!\d))|(?<=^|[+:\t] ?)\d(?= (?:xf?-?|\d\d\.)\d)/gi;

export function normalizeAmounts(line: string): string {
  const text = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    line,
  );
  if (!/\+| : /.test(text)) return text;
  return text
    .replace(
      /\b([1-7])\/([2-8]) /g,
      (_, numerator, denominator) => `${Math.round((100 * numerator) / denominator)}% `,
    )
    .replace(BARE_PARTS_PATTERN, '$& parts');
}

export function isAmountSpan({ kind }: Span): boolean {
  return kind === 'ratio' || kind === 'quantity';
}

/** `3:1` holds two amounts. */
export function getAmounts(spans: readonly Span[]): number[] {
  const texts = spans.filter(isAmountSpan).flatMap(span => span.text.match(/[\d.,]+/g)!);
  return texts.map(text => Number(text.replace(',', '.')));
}

export function getPercentTotal(text: string): number {
  return sum((text.match(/\d{1,3}(?:[.,]\d)?(?= ?%)/g) ?? []).map(Number.parseFloat));
}

/**
 * componentSpans are the spans of each component. The amounts stand beside their components, or all
 * together in otherSpans. Returns null if they cannot be assigned.
 */
export function readMixAmounts(
  componentSpans: readonly Span[][],
  otherSpans: readonly Span[],
): { amounts: Amount[]; mixUnit: Mix['mixUnit'] } | null {
  const spans = otherSpans
    .concat(...componentSpans)
    .sort((first, second) => first.start - second.start);
  const ownAmounts = componentSpans.map(getAmounts);
  const isEachOwn = ownAmounts.every(amounts => amounts.length === 1);
  const allAmounts = isEachOwn ? ownAmounts.flat() : getAmounts(spans);
  const isPercent = spans.some(span => /[1-9]\d* ?%/.test(span.text));
  const missingCount = ownAmounts.filter(amounts => amounts.length === 0).length;
  const isComplete = allAmounts.length === componentSpans.length;
  const isUnclear =
    allAmounts.length + missingCount !== componentSpans.length || (isPercent && missingCount > 1);
  if (!isComplete && isUnclear) return null;

  // In "XF-2 + 10% XF-19", XF-2 is the other 90%.
  const defaultAmount = isPercent ? Math.max(100 - sum(allAmounts), 0) : 1;
  const amounts = isComplete ? allAmounts : ownAmounts.map(([amount]) => amount ?? defaultAmount);
  return {
    amounts: amounts.map(parts => (parts > 0 ? { parts } : { parts: 1, isTrace: true })),
    mixUnit: isPercent ? 'percent' : 'parts',
  };
}

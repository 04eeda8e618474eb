import { sum } from 'es-toolkit';

import type { Mix, RequirementComponent } from '../inventory/paintRequirement';
import type { Span } from '../paintText/labelSpans';

export interface MixRatio {
  /** One for each component. */
  amounts: Pick<RequirementComponent, 'parts' | 'isTrace'>[];
  mixUnit: Mix['mixUnit'];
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
): MixRatio | null {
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
  // "1:1" also stands for equal parts of three paints.
  const areEqualParts = !isPercent && allAmounts.every(amount => amount === 1);
  if (!isComplete && !areEqualParts && isUnclear) return null;

  // In "XF-2 + 10% XF-19", XF-2 is the other 90%.
  const defaultAmount = isPercent ? Math.max(100 - sum(allAmounts), 0) : 1;
  const amounts = isComplete ? allAmounts : ownAmounts.map(([amount]) => amount ?? defaultAmount);
  return {
    amounts: amounts.map(parts => (parts > 0 ? { parts } : { parts: 1, isTrace: true })),
    mixUnit: isPercent ? 'percent' : 'parts',
  };
}

import { orderBy } from 'es-toolkit';

import type { DiaryEntry } from '../inventory/diaryEntry';
import type { PaintRequirement } from '../inventory/paintRequirement';

export interface TimelineItem {
  date: string;
  /** undefined on a day with completed steps only. */
  entry: DiaryEntry | undefined;
  steps: PaintRequirement[];
}

/** Lists the latest first. The steps completed on a day join that day's latest entry. */
export function buildTimeline(
  entries: readonly DiaryEntry[],
  steps: readonly PaintRequirement[],
): TimelineItem[] {
  const items = orderBy(entries, ['createdAt'], ['desc']).map((entry): TimelineItem => ({
    date: entry.date,
    entry,
    steps: [],
  }));
  for (const step of steps) {
    if (!step.completedDate) continue;
    const item = items.find(({ date }) => date === step.completedDate);
    if (item) item.steps.push(step);
    else items.push({ date: step.completedDate, entry: undefined, steps: [step] });
  }
  return orderBy(items, ['date'], ['desc']);
}

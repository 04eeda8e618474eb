import type { PaintEntry } from './paintEntry';
import { normalizeText } from '../../paintText/normalize';

type StatusFields = Partial<Pick<PaintEntry, 'owned' | 'toBuy' | 'isLowStock'>>;

/** Status words in our five languages (model-labelled). "Almost empty" precedes "empty". */
const FIELDS_BY_PATTERN: [RegExp, StatusFields][] = [
  [/\b(low|almost|nearly|half|fast|halb|presque|casi|poco)\b|わずか/, { isLowStock: true }],
  [/wish|want|need|\bbuy|kaufen|wunsch|acheter|comprar|購入予定|欲しい/, { toBuy: true }],
  [/\b(empty|out|missing|not owned|dried|leer|fehlt|vide|vacio|agotado)\b|切れ/, { owned: false }],
];

/** Returns the fields that a status cell such as "Wishlist" or "Running low" states. */
export function parsePaintStatus(cell: string): StatusFields {
  const text = normalizeText(cell);
  return FIELDS_BY_PATTERN.find(([pattern]) => pattern.test(text))?.[1] ?? {};
}

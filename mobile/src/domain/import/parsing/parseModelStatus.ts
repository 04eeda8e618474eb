import { findKey } from 'es-toolkit';

import type { ModelStatus } from '../../inventory/model';
import { normalizeText } from '../../paintText/normalize';

// planned is first because "not started" and "unbuilt" contain words of the other statuses.
const PATTERN_BY_STATUS: Record<ModelStatus, RegExp> = {
  planned: /planned|stash|wishlist|unbuilt|not started|geplant|ungebaut|prevu|pendiente|予定|積み/,
  building: /building|started|progress|\bwip\b|unfinished|im bau|begonnen|en cours|en curso|製作中/,
  finished: /finished|complete|built|done|fertig|gebaut|termin|完成/,
  disposed: /disposed|\bsold\b|traded|verkauft|abgegeben|vendu|vendid|処分|売却/,
};

/** Reads a status cell, or a file name such as My-Started.csv. */
export function parseModelStatus(text: string): ModelStatus | null {
  const normalizedText = normalizeText(text);
  return findKey(PATTERN_BY_STATUS, pattern => pattern.test(normalizedText)) ?? null;
}

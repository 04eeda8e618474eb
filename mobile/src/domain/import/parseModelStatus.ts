import { findKey } from 'es-toolkit';

import type { DisplayStatus } from '../inventory/model';
import { normalizeText } from '../paintText/normalize';

const NOT = '(?:not |not yet |un|in|nicht |non |pas |pas encore |no |sin )';

/** In order of precedence, because a negation contains the word of a later status. */
const PATTERN_BY_STATUS: Record<DisplayStatus, RegExp> = {
  wishlist: /wish ?list|wunschliste|envies|deseos|ほしい|欲しい/,
  planned: new RegExp(
    `\\b(?:${NOT}|to |to be |a |por )(?:buil[td]|start|begun|gebaut|begonnen|mont|construi|commenc|empez)|` +
      '^owned$|planned|stash|backlog|geplant|prevu|pendiente|予定|積み|未[組着製開]',
  ),
  building: new RegExp(
    `\\b${NOT}(?:finished|complete|done|fertig|termin|fini|achev|acaba)|\\b(?:half|part|partly|partially|almost|nearly|halb\\w*|fast|presque|casi)\\b|` +
      'building|started|progress|\\bwip\\b|im bau|in arbeit|begonnen|en cours|commenc|en curso|en proceso|empez|製作中|未完',
  ),
  finished:
    /\b(?:finished|completed?|built|done|fertig|gebaut|termin(?:ee?|ad[oa])s?|montee?|montad[oa])\b|完成/,
  disposed: /disposed|\bsold\b|traded|verkauft|abgegeben|vendu|vendid|処分|売却/,
};
const NEGATION_PATTERN = /\b(?:not|never|nicht|pas|non|no)\b|未/;

/** Reads a status cell, or a file name such as My-Started.csv. */
export function parseModelStatus(text: string): DisplayStatus | null {
  const normalizedText = normalizeText(text);
  const status = findKey(PATTERN_BY_STATUS, pattern => pattern.test(normalizedText)) ?? null;
  // "Not sold" leaves the status open.
  const isFinal = status === 'finished' || status === 'disposed';
  return isFinal && NEGATION_PATTERN.test(normalizedText) ? null : status;
}

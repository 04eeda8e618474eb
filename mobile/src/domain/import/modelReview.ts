import { groupBy, pull } from 'es-toolkit';

import type { DateOrder } from './parsing/parseDate';
import { parseModelStatus } from './parsing/parseModelStatus';
import type { ModelEntry } from './parsing/readModelEntries';
import type { Model, ModelFields, ModelStatus } from '../inventory/model';

export interface ModelAnswers {
  /** The status in the file name, which is where a Scalemates export states it. */
  fileStatus: ModelStatus | null;
  /** The status of the rows that state none. */
  defaultStatus: ModelStatus;
  /** null until the file or the user has settled it. */
  dateOrder: DateOrder | null;
  /** The entries that the user has selected or deselected. */
  isSelectedByIndex: Readonly<Record<number, boolean>>;
}

export type ModelOutcome = 'new' | 'existing' | 'excluded' | 'noName';

type KitFields = Pick<ModelFields, 'name' | 'maker' | 'kitNumber' | 'scaleDenominator'>;

/** Returns an entry whose date can be read day first as well as month first. */
export function findAmbiguousDateEntry(entries: readonly ModelEntry[]): ModelEntry | undefined {
  return entries.find(
    ({ purchaseDateByOrder: { dayFirst, monthFirst } }) =>
      dayFirst && monthFirst && dayFirst !== monthFirst,
  );
}

/** One date such as 25/03/2026 shows the order of the whole column. */
function detectDateOrder(entries: readonly ModelEntry[]): DateOrder | null {
  const countDates = (order: DateOrder): number =>
    entries.filter(entry => entry.purchaseDateByOrder[order]).length;
  const difference = countDates('dayFirst') - countDates('monthFirst');
  if (difference === 0 && findAmbiguousDateEntry(entries)) return null;
  return difference >= 0 ? 'dayFirst' : 'monthFirst';
}

export function getInitialModelAnswers(
  entries: readonly ModelEntry[],
  fileName: string,
): ModelAnswers {
  const fileStatus = parseModelStatus(fileName);
  return {
    fileStatus,
    defaultStatus: fileStatus ?? 'planned',
    dateOrder: detectDateOrder(entries),
    isSelectedByIndex: {},
  };
}

function getKitKey(kit: KitFields): string {
  return [kit.name, kit.maker, kit.kitNumber, kit.scaleDenominator].join('|').toLowerCase();
}

/** Each recorded model accounts for one entry, so a second box of a kit is still added. */
function findExistingEntries(
  entries: readonly ModelEntry[],
  { defaultStatus, fileStatus }: ModelAnswers,
  models: readonly Model[],
): Set<ModelEntry> {
  const remainingModelsByKey = groupBy(models, getKitKey);
  const existingEntries = new Set<ModelEntry>();
  function pairEntries(isSameBox: (entry: ModelEntry, model: Model) => boolean): void {
    for (const entry of entries.filter(candidate => !existingEntries.has(candidate))) {
      const kitModels = remainingModelsByKey[getKitKey(entry.fields)] ?? [];
      const model = kitModels.find(candidate => isSameBox(entry, candidate));
      if (!model) continue;
      pull(kitModels, [model]);
      existingEntries.add(entry);
    }
  }

  pairEntries((entry, model) => model.status === (entry.status ?? defaultStatus));
  // One kit can be in the stash file and in the completed file. Another status means a second box
  // only if the input states it and the model has not been edited since its creation.
  pairEntries(
    (entry, model) => !(entry.status ?? fileStatus) || model.updatedAt !== model.createdAt,
  );
  return existingEntries;
}

export function getModelOutcomes(
  entries: readonly ModelEntry[],
  answers: ModelAnswers,
  models: readonly Model[],
): ModelOutcome[] {
  const existingEntries = findExistingEntries(entries, answers, models);
  return entries.map(entry => {
    if (entry.fields.name === '') return 'noName';
    const isExisting = existingEntries.has(entry);
    if (answers.isSelectedByIndex[entry.index] ?? !isExisting) return 'new';
    return isExisting ? 'existing' : 'excluded';
  });
}

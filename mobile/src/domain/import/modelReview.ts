import { countBy } from 'es-toolkit';

import type { DateOrder } from './parsing/parseDate';
import { parseModelStatus } from './parsing/parseModelStatus';
import type { ModelEntry } from './parsing/readModelEntries';
import type { InventoryEdit } from '../inventory/applyEdit';
import type { Model, ModelFields, ModelStatus } from '../inventory/model';
import type { Shop } from '../shops/shop';

export interface ModelAnswers {
  /** The status of the rows that state none. */
  defaultStatus: ModelStatus;
  /** null until the file or the user has settled it. */
  dateOrder: DateOrder | null;
  excludedIndexes: readonly number[];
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

/** A Scalemates export has the status in its file name only. */
export function getInitialModelAnswers(
  entries: readonly ModelEntry[],
  fileName: string,
): ModelAnswers {
  return {
    defaultStatus: parseModelStatus(fileName) ?? 'planned',
    dateOrder: detectDateOrder(entries),
    excludedIndexes: [],
  };
}

/** Includes the status, because one kit can be in the stash file and in the completed file. */
function getKitKey(kit: KitFields, status: ModelStatus): string {
  return [kit.name, kit.maker, kit.kitNumber, kit.scaleDenominator, status].join('|').toLowerCase();
}

/** Each recorded model accounts for one row, so a second box of a kit is still added. */
export function getModelOutcomes(
  entries: readonly ModelEntry[],
  answers: ModelAnswers,
  models: readonly Model[],
): ModelOutcome[] {
  const remainingCountByKey = countBy(models, model => getKitKey(model, model.status));
  return entries.map(entry => {
    if (entry.fields.name === '') return 'noName';
    const key = getKitKey(entry.fields, entry.status ?? answers.defaultStatus);
    const remainingCount = remainingCountByKey[key] ?? 0;
    remainingCountByKey[key] = remainingCount - 1;
    if (remainingCount > 0) return 'existing';
    return answers.excludedIndexes.includes(entry.index) ? 'excluded' : 'new';
  });
}

export function buildModelImportEdit(
  newEntries: readonly ModelEntry[],
  { defaultStatus, dateOrder }: ModelAnswers,
  shopsById: Readonly<Record<string, Shop>>,
  createId: () => string,
): InventoryEdit {
  const models = newEntries.map(({ fields, shopId, status, purchaseDateByOrder: dates }) => {
    const shop = shopsById[shopId ?? ''] ?? null;
    return {
      ...fields,
      id: createId(),
      status: status ?? defaultStatus,
      shop,
      // The export writes the name of a listed shop into the same column.
      purchaseSource: fields.purchaseSource === shop?.name ? null : fields.purchaseSource,
      purchaseDate: (dateOrder && dates[dateOrder]) ?? dates.dayFirst ?? dates.monthFirst,
    };
  });
  return { type: 'createModels', models };
}

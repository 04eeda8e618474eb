import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { editInventory } from './buildInventory';
import { importCatalog, importMatcher } from './importCatalog';
import { getInitialAnswers } from '../src/domain/import/existingPaints';
import { getInitialModelAnswers, getModelOutcomes } from '../src/domain/import/modelReview';
import { getReviewRows } from '../src/domain/import/paintReview';
import { decodeImportFile } from '../src/domain/import/parsing/decodeImportFile';
import { planModelImport } from '../src/domain/import/planModelImport';
import { planPaintImport } from '../src/domain/import/planPaintImport';
import { readImport } from '../src/domain/import/readImport';
import { EMPTY_INVENTORY } from '../src/domain/inventory/inventory';
import { getModels } from '../src/domain/inventory/selectors';
import { runToCompletion } from '../src/domain/scheduling/runToCompletion';

export function readSample(fileName: string) {
  return decodeImportFile(fileName, readFileSync(path.join(__dirname, 'importSamples', fileName)));
}

export function readText(text: string) {
  return runToCompletion(readImport(text, importMatcher));
}

export function getCandidateIds(text: string) {
  return readText(text).rows.map(row => row.candidates.map(paint => paint.id).join(' or '));
}

/** Returns the inventory after importing text with the given answers, or else the initial ones. */
export function importPaints(
  text: string,
  { inventory = EMPTY_INVENTORY, destination = { kind: 'stash' }, answers = {} } = {},
) {
  const { rows } = readText(text);
  const target = { inventory, destination, catalog: importCatalog };
  const allAnswers = { ...getInitialAnswers(rows, target), ...answers };
  const reviewRows = getReviewRows(rows, destination, allAnswers);
  return editInventory(inventory, ...planPaintImport(reviewRows, target, randomUUID));
}

export function importModels(
  text: string,
  { inventory = EMPTY_INVENTORY, fileName = '', shopsById = {} } = {},
) {
  const { entries } = readText(text);
  const answers = getInitialModelAnswers(entries, fileName);
  const outcomes = getModelOutcomes(entries, answers, getModels(inventory));
  const newEntries = entries.filter(entry => outcomes[entry.index] === 'new');
  return editInventory(
    inventory,
    ...planModelImport(newEntries, answers, { inventory, shopsById }, randomUUID),
  );
}

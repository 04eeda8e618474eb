import { createInterface } from 'node:readline';

import type { Catalog } from '@tinlet/mobile/src/domain/catalog/catalog';
import { collapseVariants } from '@tinlet/mobile/src/domain/catalog/collapseVariants';
import type { EquivalentReason } from '@tinlet/mobile/src/domain/equivalents/equivalent';
import { rankEquivalents } from '@tinlet/mobile/src/domain/equivalents/rankEquivalents';

import { fetchDevCatalog } from './fetchDevCatalog';

const MAX_RESULT_COUNT = 20;

function formatReason(reason: EquivalentReason): string {
  if (reason.kind === 'chart') return `chart: ${reason.brandName}`;
  if (reason.kind === 'sameColor') return `sameColor: ${reason.colorName}`;
  if (reason.kind === 'commonMatch') return `commonMatch: ${reason.paint.id}`;
  return reason.kind;
}

function lookUpEquivalents(line: string, catalog: Catalog): object {
  const [paintId = '', ...typeIds] = line.trim().split(/\s+/);
  const reference = catalog.getPaint(paintId);
  if (!reference) return { error: `Unknown paint id: ${paintId}`, results: [] };
  const unknownTypeId = typeIds.find(typeId => !catalog.getType(typeId));
  if (unknownTypeId) return { error: `Unknown type id: ${unknownTypeId}`, results: [] };

  const paints = typeIds.flatMap(typeId => catalog.getPaintsOfType(catalog.getType(typeId)!.id));
  const results = rankEquivalents(reference, collapseVariants(paints), catalog)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ paint: { id, code, name }, grade, reason }) => ({
      id,
      code,
      name,
      grade,
      reason: reason && formatReason(reason),
    }));
  return { results };
}

/** Prints one JSON line for each line of standard input: a paint id and the type ids to search. */
async function printEquivalents(): Promise<void> {
  const catalog = await fetchDevCatalog();
  for await (const line of createInterface({ input: process.stdin })) {
    console.log(JSON.stringify(lookUpEquivalents(line, catalog)));
  }
}

void printEquivalents();

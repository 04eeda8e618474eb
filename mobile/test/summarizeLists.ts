import { randomUUID } from 'node:crypto';

import { listResolver } from './listCatalog';
import { getReviewRows, NO_ANSWERS } from '../src/domain/import/paintReview';
import { readImport, readLayout } from '../src/domain/import/readImport';
import { EMPTY_INVENTORY } from '../src/domain/inventory/inventory';
import { matchKitInstructions } from '../src/domain/kitInstructions/matchKitInstructions';
import { createStashIndex } from '../src/domain/models/stashIndex';
import { runToCompletion } from '../src/domain/scheduling/runToCompletion';

function summarizeRow({ outcome, stock }) {
  if (outcome.status === 'skipped' || outcome.status === 'custom') return outcome.status;
  if (outcome.status !== 'matched') return '?';
  const quantityText = stock.quantity === 1 ? '' : ` ×${stock.quantity}`;
  const listText = stock.owned ? ' owned and to buy' : ' to buy';
  return outcome.paint.id + quantityText + (stock.toBuy ? listText : '');
}

/** Returns a text such as "XF-1 ×2", "XF-2 to buy" or "?" for each row. Accepts suggested columns. */
export function summarizeImport(source) {
  const content = runToCompletion(readImport(source, listResolver));
  const { entries } =
    content.kind === 'columns'
      ? runToCompletion(readLayout(content.layout, listResolver))
      : content;
  return getReviewRows(entries, { kind: 'stash' }, NO_ANSWERS).map(summarizeRow);
}

export function readKitList(text, kitMaker = null, inventory = EMPTY_INVENTORY) {
  const stash = createStashIndex(listResolver.catalog, inventory);
  return runToCompletion(
    matchKitInstructions(text, { resolver: listResolver, stash, kitMaker, createUuid: randomUUID }),
  );
}

/** Returns a text such as "H12/C33", "XF-2 75% + ? 25%" or "XF-2:3 + XF-1:1" for each requirement. */
export function summarizeKitList(text, kitMaker = null) {
  return readKitList(text, kitMaker).requirements.map(({ mixUnit, components }) =>
    components
      .map(({ paintIds, standard, parts, isTrace }) => {
        const paintText = paintIds.concat(standard ?? []).join('/') || '?';
        if (components.length === 1) return paintText;
        if (isTrace) return `${paintText} trace`;
        return mixUnit === 'percent' ? `${paintText} ${parts}%` : `${paintText}:${parts}`;
      })
      .join(' + '),
  );
}

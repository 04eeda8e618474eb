import { sum } from 'es-toolkit';

import type { Token } from './tokenizeInstruction';
import { reduceParts } from '../mix/reduceParts';

function findText(tokens: readonly Token[], kind: Token['kind']): string {
  return tokens.find(token => token.kind === kind)?.text ?? '';
}

/** Returns the whole parts of each group. In "XF-2 + 10% XF-19", XF-2 is the other 90%. */
export function parseParts(groups: readonly Token[][]): number[] {
  const ratio = findText(groups.flat(), 'ratio').split(':');
  const amountTexts = groups.map((group, index) => ratio[index] || findText(group, 'amount'));
  const amounts = amountTexts.map(text => Number(/\d+/.exec(text)?.[0] ?? 0));
  const hasPercentages = amountTexts.some(text => text.endsWith('%'));
  const defaultAmount = hasPercentages ? Math.max(100 - sum(amounts), 1) : 1;
  return reduceParts(amounts.map(amount => amount || defaultAmount));
}

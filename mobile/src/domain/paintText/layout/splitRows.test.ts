import { splitRows } from './splitRows';
import { runToCompletion } from '../../scheduling/runToCompletion';

describe('splitRows', () => {
  it('keeps each row of a text that spans many batches', () => {
    const text = `Brand,Code\n${'Tamiya,XF-1\n'.repeat(5000)}Humbrol,33`;

    const { rows } = runToCompletion(splitRows(text));

    expect(rows).toHaveLength(5002);
    expect(rows.at(-1)).toEqual(['Humbrol', '33']);
  });

  it('keeps a quoted cell that is longer than a batch', () => {
    const notes = 'Primed, then sanded.\n'.repeat(4000).trim();
    const text = `Name,Notes\nSpitfire,"${notes}"\nTiger,Unopened`;

    const { rows } = runToCompletion(splitRows(text));

    expect(rows.slice(1)).toEqual([
      ['Spitfire', notes],
      ['Tiger', 'Unopened'],
    ]);
  });
});

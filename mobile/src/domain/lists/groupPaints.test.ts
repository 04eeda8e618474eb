import { groupPaints } from './groupPaints';
import { buildPaint } from '../../../test/buildPaint';

const RED = buildPaint({ id: 'red' });
const BLUE = buildPaint({ id: 'blue' });
const SPITFIRE = { id: '1', name: 'Spitfire' };
const YAMATO = { id: '2', name: 'Yamato' };

describe('groupPaints', () => {
  it('lists a paint in each of its groups, ordered by group name', () => {
    expect(groupPaints([RED], () => [YAMATO, SPITFIRE])).toEqual([
      { group: SPITFIRE, paints: [RED] },
      { group: YAMATO, paints: [RED] },
    ]);
  });

  it('orders the numbers in group names by value', () => {
    const racks = ['Rack 10', 'rack 2'].map(name => ({ id: name, name }));

    const sections = groupPaints([RED], () => racks);

    expect(sections.map(({ group }) => group.name)).toEqual(['rack 2', 'Rack 10']);
  });

  it('puts the paints without a group last', () => {
    const sections = groupPaints([RED, BLUE], paint => (paint === BLUE ? [YAMATO] : []));

    expect(sections.at(-1)).toEqual({ group: null, paints: [RED] });
  });

  it('keeps two groups with one name apart', () => {
    expect(groupPaints([RED], () => [SPITFIRE, { id: '3', name: 'Spitfire' }])).toHaveLength(2);
  });
});

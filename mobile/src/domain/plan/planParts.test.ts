import { buildTimeline } from './diaryTimeline';
import { findNextStep, groupByPart } from './planParts';

const STEPS = [
  { id: 'seat', part: 'Cockpit', completedDate: '2027-01-02' },
  { id: 'underside', part: 'Camouflage' },
  { id: 'panel', part: 'Cockpit' },
];

describe('groupByPart', () => {
  it('gives a part the position of its first step', () => {
    expect(groupByPart(STEPS).map(({ steps }) => steps.map(({ id }) => id))).toEqual([
      ['seat', 'panel'],
      ['underside'],
    ]);
  });
});

describe('findNextStep', () => {
  it('returns the first open step in the displayed order', () => {
    expect(findNextStep(STEPS).id).toBe('panel');
  });

  it('returns undefined for a plain list of paints', () => {
    expect(findNextStep([{ id: 'seat', usage: 'Seat' }])).toBeUndefined();
  });
});

describe('buildTimeline', () => {
  function listItems(entryDate) {
    return buildTimeline([{ id: 'entry', date: entryDate }], STEPS).map(
      ({ date, entry, steps }) => [date, entry?.id, steps.length],
    );
  }

  it('adds a completed step to the entry of its day', () => {
    expect(listItems('2027-01-02')).toEqual([['2027-01-02', 'entry', 1]]);
  });

  it('adds a day for a completed step without an entry', () => {
    expect(listItems('2027-01-01')).toEqual([
      ['2027-01-02', undefined, 1],
      ['2027-01-01', 'entry', 0],
    ]);
  });
});

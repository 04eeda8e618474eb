import { changeStatus } from './statusChange';

const TODAY = '2027-03-10';
const DATES = { startDate: '2027-01-01', finishDate: '2027-02-01' };

describe('changeStatus', () => {
  it.each([
    ['planned', 'building', {}, { startDate: TODAY, finishDate: null }],
    ['planned', 'finished', {}, { startDate: null, finishDate: TODAY }],
    [
      'building',
      'finished',
      { startDate: '2027-01-01' },
      { startDate: '2027-01-01', finishDate: TODAY },
    ],
    ['finished', 'building', DATES, { startDate: '2027-01-01', finishDate: null }],
    ['finished', 'building', {}, { startDate: null, finishDate: null }],
    ['finished', 'planned', DATES, { startDate: null, finishDate: null }],
    ['finished', 'disposed', DATES, DATES],
    ['disposed', 'finished', DATES, DATES],
    ['finished', 'finished', {}, { startDate: null, finishDate: null }],
  ])('sets the dates from %s to %s with %j', (status, newStatus, dates, expectedDates) => {
    expect(changeStatus({ status, ...dates }, newStatus, TODAY)).toMatchObject(expectedDates);
  });

  it('takes a started kit off the wishlist', () => {
    const model = { status: 'planned', isOnWishlist: true };

    expect(changeStatus(model, 'building', TODAY).isOnWishlist).toBe(false);
  });
});

import { addRecentQuery } from './recentQueries';

it('moves a repeated query to the front in its new spelling', () => {
  expect(addRecentQuery(['rust', 'sea grey'], 'Sea gray ')).toEqual(['Sea gray', 'rust']);
});

it('drops the oldest of more than 8 queries', () => {
  expect(addRecentQuery([...'bcdefghi'], 'a')).toEqual([...'abcdefgh']);
});

it('ignores a blank query', () => {
  expect(addRecentQuery(['rust'], ' ')).toEqual(['rust']);
});

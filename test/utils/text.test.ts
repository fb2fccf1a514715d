import {
  createSearchMatcher,
  formatCount,
  normalizeSearchText,
  sortByName,
  truncateText,
} from '@/utils/text';
import { wrapWords } from '@/utils/wrapWords';

it.each([
  ['cafe', 'Café Nord'],
  ['lodz', 'Łódź'],
  ['nord CAFÉ', 'Cafe Nord'],
  ['αθηνα', 'Αθήνα'],
])('matches the query "%s" with "%s"', (query, text) => {
  expect(createSearchMatcher(query)(normalizeSearchText(text))).toBe(true);
});

it('requires every word of a query', () => {
  expect(createSearchMatcher('cafe south')('cafe nord')).toBe(false);
});

it.each([
  [0, '0 events'],
  [1, '1 event'],
  [1200, '1,200 events'],
])('formats a count of %i', (count, expectedText) => {
  expect(formatCount(count, 'event')).toBe(expectedText);
});

it('does not truncate inside a surrogate pair', () => {
  expect(truncateText('ab😀', 3)).toBe('ab');
});

it('sorts numbers in names by value', () => {
  expect(sortByName([{ name: 'Room 10' }, { name: 'room 9' }])).toEqual([
    { name: 'room 9' },
    { name: 'Room 10' },
  ]);
});

it('wraps at spaces and keeps a long word whole', () => {
  expect(wrapWords('Go to physiotherapy now', 6)).toEqual(['Go to', 'physiotherapy', 'now']);
});

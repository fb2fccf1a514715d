import { createBirthdayFixture } from '@/dev/data/recordFixtures';
import { createBirthdayFormSchema } from '@/types/birthday.types';

function listErrors(fields) {
  const { error } = createBirthdayFormSchema(2027).safeParse(createBirthdayFixture(fields));
  return error?.issues.map(({ path, message }) => `${path.join()}: ${message}`) ?? [];
}

describe('the birthday form schema', () => {
  it.each([
    { day: 29, month: 2, year: null },
    { day: 29, month: 2, year: 2000 },
    { day: 1, month: 1, year: 1900 },
    { day: 31, month: 12, year: 2027 },
  ])('accepts %j', (fields) => {
    expect(listErrors(fields)).toEqual([]);
  });

  it.each([
    [{ day: 31, month: 4 }, "day: That month doesn't have this day"],
    [{ day: 29, month: 2, year: 2001 }, "day: That month doesn't have this day"],
    [{ day: 32 }, 'day: Enter a day between 1 and 31'],
    [{ day: null }, 'day: Enter a day between 1 and 31'],
    [{ year: 92 }, 'year: Enter a year between 1900 and 2199'],
    [{ year: NaN }, 'year: Enter a year between 1900 and 2199'],
    [{ year: 2028 }, "year: The year can't be in the future"],
  ])('rejects %j with one error', (fields, expectedError) => {
    expect(listErrors(fields)).toEqual([expectedError]);
  });
});

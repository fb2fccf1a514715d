import fc from 'fast-check';

import { addDays } from '@/utils/localDate';
import { fromMinuteOfDay, getDatePart } from '@/utils/localTime';

/** Returns draws from the seeded generator that `fc.gen()` provides. */
export function createRandom(generate) {
  const pickInteger = (min, max) => generate(fc.integer, { min, max });
  const pickDate = (now) => addDays(getDatePart(now), pickInteger(-14, 14));
  const pickTime = () => fromMinuteOfDay(pickInteger(0, 47) * 30);
  return {
    pickInteger,
    pickDate,
    pickTime,
    pickStart: (now) => `${pickDate(now)}T${pickTime()}`,
    pickBoolean: () => generate(fc.boolean),
    pickItem: (items) => items[pickInteger(0, Math.max(items.length - 1, 0))],
    pickWeekdays: () =>
      generate(fc.subarray, [1, 2, 3, 4, 5, 6, 7], { minLength: 1, maxLength: 3 }),
  };
}

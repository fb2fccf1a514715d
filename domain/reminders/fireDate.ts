import { subMinutes } from 'date-fns/subMinutes';

import type { LocalDateTime } from '@/types/date.types';
import { getMinuteDifference, toLocalDateTime } from '@/utils/localTime';

/**
 * Returns the instant of `fireAt` in the device's zone. `Date` moves a time in a DST gap forward,
 * possibly past the start of the event, so such a time moves back by the length of the gap instead.
 */
export function toFireDate(fireAt: LocalDateTime): Date {
  const nativeDate = new Date(fireAt);
  const gapMin = getMinuteDifference(fireAt, toLocalDateTime(nativeDate));
  return subMinutes(nativeDate, Math.max(gapMin, 0));
}

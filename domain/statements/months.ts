import type { LocalMonth } from '@/types/date.types';
import { formatDate } from '@/utils/dateFormat';
import { addMonths, getLocalMonth } from '@/utils/localDate';

export function shiftMonth(month: LocalMonth, monthCount: number): LocalMonth {
  return getLocalMonth(addMonths(`${month}-01`, monthCount));
}

/** Returns, for example, "February 2027". */
export function formatMonth(month: LocalMonth): string {
  return formatDate(`${month}-01`, 'monthYear');
}

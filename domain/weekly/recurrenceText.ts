// TODO: implement.
import type { WeeklyRule } from '@/types/event.types';

/** Returns, for example, "Every Monday and Wednesday". */
export function formatRecurrence(_rule: WeeklyRule): string {
  return '';
}

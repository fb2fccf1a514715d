// TODO: implement.
import type { ReactElement } from 'react';

import type { LocalDate } from '@/types/date.types';

interface MarkerSheetProps {
  date: LocalDate;
}

/** Lists the birthdays and trackers of `date`, with "Done today". */
export function MarkerSheet(_props: MarkerSheetProps): ReactElement | null {
  return null;
}

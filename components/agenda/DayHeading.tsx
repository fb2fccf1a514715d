import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { formatDayHeading } from '@/domain/agenda/agendaText';
import { useToday } from '@/hooks/useClock';
import { useSetting } from '@/hooks/usePlanner';
import { useTheme } from '@/hooks/useTheme';
import type { LocalDate } from '@/types/date.types';

interface DayHeadingProps {
  date: LocalDate;
  /** Replaces the formatted date. */
  title?: string;
  className?: string;
}

export function DayHeading({ date, title, className }: DayHeadingProps): ReactElement {
  const { colors, getShades } = useTheme();
  const todayColor = useSetting('highlightToday');
  const today = useToday();
  return (
    <AppText
      role="heading"
      variant="section"
      color={date === today ? getShades(todayColor).text : colors.foregroundMuted}
      className={className}
    >
      {title ?? formatDayHeading(date, today)}
    </AppText>
  );
}

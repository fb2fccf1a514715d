import type { ReactElement } from 'react';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { formatEventAccessibilityLabel, formatShortTitle } from '@/components/calendar/eventLabels';
import { AppText } from '@/components/ui/AppText';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Touchable } from '@/components/ui/Touchable';
import { ON_GRADIENT_COLOR } from '@/constants/palette';
import { formatEventTitle } from '@/domain/events/eventTitle';
import { useCalendarMode } from '@/hooks/useCalendar';
import type { LocalDate } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';

import { getBlockHighlight } from './BlockOutline';
import { BLOCK_RADIUS } from './gridGeometry';

interface AllDayChipProps {
  event: CalendarEvent;
  date: LocalDate;
  isWide: boolean;
}

export function AllDayChip({ event, date, isWide }: AllDayChipProps): ReactElement {
  const { clients, clock, getShades, onEventPress } = useCalendarContext();
  const isSource = useCalendarMode((mode) => getBlockHighlight(event, [], mode) === 'source');
  const { soft, text } = getShades(event.color);
  return (
    <Touchable
      label={formatEventAccessibilityLabel(event, clients, clock)}
      onPress={() => onEventPress(event, date)}
      className={isWide ? 'h-7 max-w-full justify-center px-2.5' : 'h-5 w-full justify-center pl-1'}
      style={{ borderRadius: BLOCK_RADIUS, backgroundColor: soft }}
    >
      {isSource && <BrandGradient borderRadius={BLOCK_RADIUS} />}
      <AppText
        variant={isWide ? 'chip' : 'tag'}
        color={isSource ? ON_GRADIENT_COLOR : text}
        numberOfLines={1}
        ellipsizeMode={isWide ? 'tail' : 'clip'}
        allowFontScaling={false}
        style={event.status === 'cancelled' && { textDecorationLine: 'line-through' }}
      >
        {isWide ? formatEventTitle(event, clients) : formatShortTitle(event, clients)}
      </AppText>
    </Touchable>
  );
}

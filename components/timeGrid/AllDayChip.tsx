import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { formatEventAccessibilityLabel, formatShortTitle } from '@/components/calendar/eventLabels';
import { AppText } from '@/components/ui/AppText';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Touchable } from '@/components/ui/Touchable';
import { ON_GRADIENT_COLOR } from '@/constants/palette';
import { STRUCK_THROUGH } from '@/constants/typography';
import { formatEventTitle } from '@/domain/events/eventTitle';
import { useCalendarMode } from '@/hooks/useCalendar';
import type { LocalDate } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';

import { BlockOutline, getBlockHighlight } from './BlockOutline';
import { BLOCK_RADIUS } from './gridGeometry';

interface AllDayChipProps {
  event: CalendarEvent;
  date: LocalDate;
  isWide: boolean;
}

export function AllDayChip({ event, date, isWide }: AllDayChipProps): ReactElement {
  const { clients, clock, getShades, onEventPress } = useCalendarContext();
  const highlight = useCalendarMode((mode) => getBlockHighlight(event, [], mode));
  const isSource = highlight === 'source';
  const { solid, soft, text } = getShades(event.color);
  return (
    <Touchable
      label={formatEventAccessibilityLabel(event, clients, clock)}
      onPress={() => onEventPress(event, date)}
      className={
        isWide ? 'h-7 max-w-full justify-center px-2.5' : 'h-5 w-full justify-center pl-0.5'
      }
      style={{ borderRadius: BLOCK_RADIUS, backgroundColor: soft }}
    >
      {isSource && <BrandGradient borderRadius={BLOCK_RADIUS} />}
      <AppText
        variant={isWide ? 'chip' : 'block'}
        color={isSource ? ON_GRADIENT_COLOR : text}
        numberOfLines={1}
        ellipsizeMode={isWide ? 'tail' : 'clip'}
        allowFontScaling={false}
        style={event.status === 'cancelled' && STRUCK_THROUGH}
      >
        {isWide ? formatEventTitle(event, clients) : formatShortTitle(event, clients)}
      </AppText>
      {highlight && (
        <BlockOutline highlight={highlight} eventColor={solid} frame={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

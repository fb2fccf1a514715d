import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EventDetailSheet } from '@/components/events/EventDetailSheet';
import { AppText } from '@/components/ui/AppText';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Touchable } from '@/components/ui/Touchable';
import { ON_GRADIENT_COLOR } from '@/constants/palette';
import { formatCountdown } from '@/domain/agenda/agendaText';
import { formatEventSubtitle } from '@/domain/agenda/eventSubtitle';
import { formatEventTimeRange } from '@/domain/events/eventTime';
import { formatEventTitle } from '@/domain/events/eventTitle';
import { useNow } from '@/hooks/useClock';
import { usePlannerData, useSetting } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { CalendarEvent } from '@/types/event.types';
import { joinDetails } from '@/utils/text';

import { NextEventActions } from './NextEventActions';

interface NextEventCardProps {
  event: CalendarEvent;
}

export function NextEventCard({ event }: NextEventCardProps): ReactElement {
  const { openSheet } = useSheet();
  const now = useNow();
  const clock = useSetting('clock');
  const title = usePlannerData(({ clients }) => formatEventTitle(event, clients));
  const subtitle = usePlannerData((plannerData) => formatEventSubtitle(event, plannerData));
  const countdown = formatCountdown(event.start, now);
  const details = joinDetails(formatEventTimeRange(event, clock), subtitle);

  return (
    <View testID="next-event-card">
      <BrandGradient borderRadius={20} />
      <Touchable
        label={`${countdown}, ${title}, ${details}`}
        onPress={() => openSheet(<EventDetailSheet eventId={event.id} />)}
        className="gap-1 p-4"
      >
        <AppText variant="section" color={ON_GRADIENT_COLOR}>
          {countdown}
        </AppText>
        <AppText variant="sheetTitle" color={ON_GRADIENT_COLOR} numberOfLines={4}>
          {title}
        </AppText>
        <AppText color={ON_GRADIENT_COLOR} numberOfLines={3}>
          {details}
        </AppText>
      </Touchable>
      <NextEventActions event={event} />
    </View>
  );
}

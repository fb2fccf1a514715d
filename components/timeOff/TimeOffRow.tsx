import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { formatEventSchedule } from '@/domain/events/eventTime';
import { formatEventTitle } from '@/domain/events/eventTitle';
import { usePlannerData, useSetting } from '@/hooks/usePlanner';
import type { LocalDate } from '@/types/date.types';
import { formatDate, formatTime } from '@/utils/dateFormat';
import { formatCount, joinDetails } from '@/utils/text';

import type { TimeOffItem } from './timeOffItems';

const MAX_LISTED_DATE_COUNT = 2;

interface TimeOffRowProps {
  item: TimeOffItem;
  onToggleRule: (ruleId: string) => void;
}

function formatOccurrenceDates(dates: readonly LocalDate[]): string {
  if (dates.length > MAX_LISTED_DATE_COUNT) return formatCount(dates.length, 'time');
  return dates.map((date) => formatDate(date, 'shortWeekdayDayMonth')).join(', ');
}

export function TimeOffRow({ item, onToggleRule }: TimeOffRowProps): ReactElement {
  const clients = usePlannerData((plannerData) => plannerData.clients);
  const clock = useSetting('clock');

  switch (item.type) {
    case 'heading':
      return (
        <AppText role="heading" variant="section" tone="foregroundMuted" className="mt-2">
          {item.title}
        </AppText>
      );
    case 'notice':
      return <Notice message={item.message} tone={item.tone} />;
    case 'rule':
      return (
        <Card className="px-3.5">
          <Row
            role="checkbox"
            aria-checked={item.isSkipped}
            title={formatEventTitle(item.rule, clients)}
            subtitle={joinDetails(
              formatOccurrenceDates(item.dates),
              !item.rule.allDay && formatTime(item.rule.time, clock),
            )}
            leading={<IconTile icon="event-repeat" color={item.rule.color} />}
            trailing={
              <Icon
                name={item.isSkipped ? 'check-circle' : 'radio-button-unchecked'}
                size={24}
                tone={item.isSkipped ? 'action' : 'borderStrong'}
              />
            }
            onPress={() => onToggleRule(item.rule.id)}
          />
        </Card>
      );
    case 'event':
      return (
        <Card className="px-3.5">
          <Row
            title={formatEventTitle(item.event, clients)}
            subtitle={formatEventSchedule(item.event, clock)}
            leading={<IconTile icon="event" color={item.event.color} />}
          />
        </Card>
      );
  }
}

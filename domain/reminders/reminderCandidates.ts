import range from 'lodash/range';

import { MAX_REMINDER_LEAD_MIN } from '@/constants/limits';
import { formatEventSchedule } from '@/domain/events/eventTime';
import { formatEventTitle } from '@/domain/events/eventTitle';
import { indexBirthdayMarkers } from '@/domain/markers/birthdayMarkers';
import { findRecord } from '@/domain/planner/plannerData';
import { isOverdue, listDueDates } from '@/domain/trackers/trackerDates';
import { listOccurrences } from '@/domain/weekly/occurrences';
import type { DateRange, LocalDate, LocalDateTime } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import type { PlannerData } from '@/types/planner.types';
import type { ReminderContent } from '@/types/reminderServices.types';
import type { Tracker } from '@/types/tracker.types';
import { formatDate } from '@/utils/dateFormat';
import { addDays, getYear, listDates } from '@/utils/localDate';
import { joinDateTime, MINUTES_PER_DAY } from '@/utils/localTime';
import { joinDetails } from '@/utils/text';

import { DAY_REMINDER_TIME, getEventFireTime } from './reminderLead';

export interface ReminderCandidate {
  id: string;
  fireAt: LocalDateTime;
  /** Deferred, because only the soonest candidates are scheduled. */
  createContent: () => ReminderContent;
}

function createEventContent(
  { clients, locations, settings }: PlannerData,
  event: CalendarEvent,
): ReminderContent {
  const location = findRecord(locations, event.locationId);
  return {
    title: formatEventTitle(event, clients),
    body: joinDetails(formatEventSchedule(event, settings.clock), location?.name),
    target: { type: 'event', eventId: event.id },
    hasNavigateAction: location !== undefined,
  };
}

function listEventCandidates(
  plannerData: PlannerData,
  { fromDate, toDate }: DateRange,
): ReminderCandidate[] {
  const lastStartDate = addDays(toDate, MAX_REMINDER_LEAD_MIN / MINUTES_PER_DAY);
  const storedEvents = listDates(fromDate, lastStartDate).flatMap((date) =>
    plannerData.eventsByDate.get(date, []).filter((event) => event.start.startsWith(date)),
  );
  const occurrences = [...plannerData.weeklyRules.values()]
    .filter((rule) => rule.reminderLeadMin !== null)
    .flatMap((rule) => listOccurrences(rule, fromDate, lastStartDate));

  return [...storedEvents, ...occurrences].flatMap((event) => {
    if (event.reminderLeadMin === null || event.status !== 'scheduled') return [];
    return {
      id: `event:${event.id}`,
      fireAt: getEventFireTime(event, event.reminderLeadMin),
      createContent: () => createEventContent(plannerData, event),
    };
  });
}

function createMarkerContent(date: LocalDate, title: string, body: string): ReminderContent {
  return { title, body, target: { type: 'markers', date }, hasNavigateAction: false };
}

function createTrackerContent(tracker: Tracker, date: LocalDate): ReminderContent {
  const title = `${tracker.name} ${isOverdue(tracker, date) ? 'overdue' : 'due today'}`;
  return createMarkerContent(
    date,
    title,
    `Last done ${formatDate(tracker.lastDoneDate, 'shortDayMonth')}`,
  );
}

function listTrackerCandidates(
  { trackers }: PlannerData,
  dateRange: DateRange,
): ReminderCandidate[] {
  return [...trackers.values()].flatMap((tracker) =>
    listDueDates(tracker, dateRange).map((date) => ({
      id: `tracker:${tracker.id}@${date}`,
      fireAt: joinDateTime(date, DAY_REMINDER_TIME),
      createContent: () => createTrackerContent(tracker, date),
    })),
  );
}

function listBirthdayCandidates(
  { birthdays }: PlannerData,
  { fromDate, toDate }: DateRange,
): ReminderCandidate[] {
  return range(getYear(fromDate), getYear(toDate) + 1)
    .flatMap((year) => Object.entries(indexBirthdayMarkers([...birthdays.values()], year)))
    .flatMap(([date, markers]) =>
      markers.map(({ recordId, label }) => ({
        id: `birthday:${recordId}@${date}`,
        fireAt: joinDateTime(date, DAY_REMINDER_TIME),
        createContent: () => createMarkerContent(date, label, formatDate(date, 'weekdayDayMonth')),
      })),
    );
}

/** Returns every reminder that fires within `dateRange`, in no particular order. */
export function listReminderCandidates(
  plannerData: PlannerData,
  dateRange: DateRange,
): ReminderCandidate[] {
  const { trackerReminders, birthdayReminders } = plannerData.settings;
  const rangeStart = joinDateTime(dateRange.fromDate, '00:00');
  const rangeEnd = joinDateTime(dateRange.toDate, '23:59');
  return [
    ...listEventCandidates(plannerData, dateRange),
    ...(trackerReminders ? listTrackerCandidates(plannerData, dateRange) : []),
    ...(birthdayReminders ? listBirthdayCandidates(plannerData, dateRange) : []),
  ].filter(({ fireAt }) => fireAt >= rangeStart && fireAt <= rangeEnd);
}

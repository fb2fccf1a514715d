import times from 'lodash/times';

import { EVENT_COLORS } from '@/constants/palette';
import type { LocalDate } from '@/types/date.types';
import type { PlannerRecords } from '@/types/planner.types';
import { addDays, getDayOfMonth, getLocalMonth, getMonthNumber } from '@/utils/localDate';
import { addMinutes, joinDateTime, MINUTES_PER_DAY } from '@/utils/localTime';

import {
  createBirthdayFixture,
  createClientFixture,
  createEventFixture,
  createLocationFixture,
  createTemplateFixture,
  createTodoFixture,
  createTrackerFixture,
  createWeeklyRuleFixture,
} from './recordFixtures';
import { createSampleRecords } from './sampleRecords';

const LONG_NAME = 'Alexandria Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';
const LONG_TITLE = 'Advanced conversational Portuguese with exam preparation and homework review';
const LONG_TEXT = 'Bring the blue folder, the spare keys and last week’s corrected exercises. ';

/** Returns the sample data plus long texts, overlaps and edge-case events, on a 12-hour clock. */
export function createCrowdedRecords(today: LocalDate): PlannerRecords {
  const records = createSampleRecords(today);
  const colors = Object.values(EVENT_COLORS);
  const comment = LONG_TEXT.repeat(6).trim();
  const longFields = {
    clientIds: ['long-client', 'maya', 'omar'],
    locationId: 'long-location',
    comment,
    color: EVENT_COLORS.magenta,
  };

  records.clients.push(
    createClientFixture({
      id: 'long-client',
      name: LONG_NAME,
      phone: '+1 555 0199',
      note: comment,
      rates: [
        { fromDate: '2020-01-01', amountMinorUnits: 12_500_000, currency: 'VND', unit: 'visit' },
      ],
      payments: [{ month: getLocalMonth(today), amountMinorUnits: 12_500_000 }],
    }),
  );
  records.locations.push(
    createLocationFixture({
      id: 'long-location',
      name: 'Faculty of Modern Languages, north wing, third floor',
      address: LONG_TITLE,
    }),
  );
  records.templates.push(
    createTemplateFixture({
      ...longFields,
      name: 'Advanced conversational Portuguese group',
      icon: 'translate',
      pinned: true,
    }),
  );
  records.templates.push(
    ...times(6, (index) =>
      createTemplateFixture({ name: `Course ${index + 1}`, icon: 'science', color: colors[index] }),
    ),
  );
  records.weeklyRules.push(
    createWeeklyRuleFixture({
      ...longFields,
      title: LONG_TITLE,
      weekdays: [1, 2, 4, 5, 7],
      time: '19:00',
      intervalWeeks: 2,
      startDate: today,
    }),
  );
  records.trackers.push(
    createTrackerFixture({
      name: 'Descale the espresso machine downstairs',
      intervalDays: 2,
      lastDoneDate: addDays(today, -120),
    }),
  );
  records.birthdays.push(
    createBirthdayFixture({
      name: LONG_NAME,
      day: getDayOfMonth(today),
      month: getMonthNumber(today),
      year: 1924,
    }),
  );
  records.todos.push(
    createTodoFixture({ text: LONG_TEXT.repeat(2).trim(), order: records.todos.length }),
  );
  records.events.push(
    createEventFixture({
      ...longFields,
      title: LONG_TITLE,
      start: joinDateTime(today, '09:45'),
      voiceNoteUri: 'media/missing.m4a',
      voiceNoteSec: 42,
      durationMin: 120,
    }),
    createEventFixture({
      title: 'Conference',
      allDay: true,
      start: joinDateTime(addDays(today, -1), '00:00'),
      durationMin: 3 * MINUTES_PER_DAY,
      color: EVENT_COLORS.indigo,
    }),
    createEventFixture({
      title: 'Night shift',
      start: joinDateTime(today, '22:00'),
      durationMin: 600,
      color: EVENT_COLORS.slate,
    }),
    createEventFixture({
      title: 'Vitamins',
      start: joinDateTime(today, '08:30'),
      durationMin: 5,
      color: EVENT_COLORS.lime,
    }),
    createEventFixture({
      title: 'Piano',
      start: joinDateTime(addDays(today, 1), '15:00'),
      clientIds: ['leo'],
      status: 'cancelled',
      color: EVENT_COLORS.orange,
    }),
    ...times(6, (index) =>
      createEventFixture({
        title: `Call ${index + 1}`,
        start: addMinutes(joinDateTime(today, '14:00'), index * 15),
        color: colors[index],
      }),
    ),
  );
  return { ...records, settings: { ...records.settings, clock: '12' } };
}

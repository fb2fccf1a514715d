import { EVENT_COLORS } from '@/constants/palette';
import { createEventFromTemplate, pickSharedFields } from '@/domain/events/eventFactory';
import type { Client } from '@/types/client.types';
import type { LocalDate, LocalTime } from '@/types/date.types';
import type { Template } from '@/types/event.types';
import type { PlannerRecords } from '@/types/planner.types';
import { addDays, getWeekStartDate } from '@/utils/localDate';
import { joinDateTime } from '@/utils/localTime';

import {
  createEventFixture,
  createTemplateFixture,
  createWeeklyRuleFixture,
} from './recordFixtures';

const { amber, blue, cyan, green, orange, pink, slate, violet } = EVENT_COLORS;

const gym = createTemplateFixture({
  id: 'gym',
  name: 'Gym',
  color: green,
  durationMin: 90,
  defaultStart: '15:00',
  locationId: 'city-gym',
  pinned: true,
});
const maths = createTemplateFixture({
  id: 'maths',
  name: 'Maths',
  icon: 'school',
  color: blue,
  durationMin: 90,
  pinned: true,
});
const piano = createTemplateFixture({
  id: 'piano',
  name: 'Piano',
  icon: 'piano',
  color: orange,
  pinned: true,
});
const shift = createTemplateFixture({
  id: 'shift',
  name: 'Shift',
  icon: 'work',
  color: cyan,
  durationMin: 180,
  locationId: 'bookshop',
  pinned: true,
});
const study = createTemplateFixture({
  id: 'study',
  name: 'Study',
  icon: 'menu-book',
  color: violet,
  durationMin: 120,
  lastUsedAt: '2027-01-03T09:00:00.000Z',
});
const yoga = createTemplateFixture({
  id: 'yoga',
  name: 'Yoga',
  icon: 'self-improvement',
  color: pink,
  locationId: 'studio',
  lastUsedAt: '2027-01-02T09:00:00.000Z',
});

type WeekEntry = [weekday: number, time: LocalTime, template: Template, clientId?: string];

const STORED_WEEK: WeekEntry[] = [
  [1, '09:00', maths, 'maya'],
  [1, '13:00', study],
  [1, '16:00', piano, 'leo'],
  [2, '11:00', maths, 'omar'],
  [2, '15:00', gym],
  [3, '14:00', piano, 'iris'],
  [4, '11:00', shift],
  [5, '09:00', piano, 'noor'],
  [5, '10:30', maths, 'ada'],
  [5, '14:00', study],
  [6, '12:00', shift],
];

const WEEK_OFFSETS = [-8, -7, -6, -5, -4, -3, -2, -1, 0, 1, 2, 3];

export function createSampleSchedule(
  today: LocalDate,
  clients: Client[],
): Pick<PlannerRecords, 'templates' | 'events' | 'weeklyRules'> {
  const monday = getWeekStartDate(today, 1);
  const templateEvents = WEEK_OFFSETS.flatMap((weekOffset) =>
    STORED_WEEK.map(([weekday, time, template, clientId], index) => {
      const date = addDays(monday, weekOffset * 7 + weekday - 1);
      const client = clients.find(({ id }) => id === clientId);
      return createEventFromTemplate(
        template,
        `sample-${date}-${index}`,
        joinDateTime(date, time),
        client,
      );
    }),
  );
  const weeklyRules = [
    { template: yoga, weekdays: [2, 4], time: '08:30' },
    { template: study, weekdays: [3], time: '16:00' },
    {
      template: maths,
      weekdays: [3],
      time: '10:00',
      clientIds: ['maya'],
      locationId: 'maya-home',
      comment: 'Fractions this week. Ring the top bell.',
    },
  ].map(({ template, ...fields }) =>
    createWeeklyRuleFixture({
      ...pickSharedFields(template),
      title: template.name,
      templateId: template.id,
      startDate: addDays(monday, -56),
      ...fields,
    }),
  );

  return {
    templates: [gym, maths, piano, shift, study, yoga],
    weeklyRules,
    events: [
      ...templateEvents,
      createEventFixture({
        title: 'Lunch',
        start: joinDateTime(today, '12:30'),
        color: amber,
        locationId: 'cafe',
      }),
      createEventFixture({
        title: 'Call the bank',
        start: joinDateTime(today, '18:30'),
        durationMin: 30,
        color: slate,
      }),
    ],
  };
}

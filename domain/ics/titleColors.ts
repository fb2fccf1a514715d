import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';

import { EVENT_COLORS } from '@/constants/palette';

import type { SourceEvent } from './sourceEvents';

/** Neighbors are far apart in hue. Blue is the color of the events that do not repeat. */
const TITLE_COLORS = (
  [
    'violet',
    'green',
    'orange',
    'cyan',
    'pink',
    'amber',
    'indigo',
    'lime',
    'red',
    'magenta',
  ] as const
).map((name) => EVENT_COLORS[name]);

/** Gives each title that repeats, such as a course of a timetable, the next color of the palette. */
export function assignTitleColors(events: SourceEvent[]): SourceEvent[] {
  const eventCountByTitle = countBy(events, ({ details }) => details.title);
  const repeatedTitles = events
    .filter(({ details, recurrence }) => recurrence || eventCountByTitle[details.title] !== 1)
    .map(({ details }) => details.title);
  const colorByTitle = new Map(
    uniq(repeatedTitles).map((title, index) => [title, TITLE_COLORS[index % TITLE_COLORS.length]]),
  );
  return events.map((event) => {
    const color = colorByTitle.get(event.details.title);
    return color ? { ...event, details: { ...event.details, color } } : event;
  });
}

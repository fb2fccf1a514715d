import type { CalendarContextValue } from '@/components/calendar/CalendarContext';
import { formatShortTitle, STATUS_LABELS } from '@/components/calendar/eventLabels';
import { TEXT_STYLES } from '@/constants/typography';
import { formatEventTimeRange } from '@/domain/events/eventTime';
import { formatEventTitle } from '@/domain/events/eventTitle';
import { findRecord } from '@/domain/planner/plannerData';
import type { CalendarEvent } from '@/types/event.types';
import { formatTime } from '@/utils/dateFormat';
import { getTimePart } from '@/utils/localTime';
import { joinDetails } from '@/utils/text';
import { wrapWords } from '@/utils/wrapWords';

/** The mean advance width of Inter Bold, in ems. */
const CHARACTER_WIDTH_EM = 0.56;
const MAX_TITLE_LINE_COUNT = 3;
/** A narrower block has no room for a time. */
const MIN_DETAIL_WIDTH = 30;

export const BLOCK_TEXT_STYLES = {
  wide: { title: TEXT_STYLES.chip, detail: TEXT_STYLES.metadata },
  narrow: { title: { ...TEXT_STYLES.tag, letterSpacing: -0.2 }, detail: TEXT_STYLES.caption },
};

interface TextArea {
  width: number;
  height: number;
  size: keyof typeof BLOCK_TEXT_STYLES;
}

/**
 * Returns a block's text with explicit line breaks; `detail` continues `title`. Native text layout
 * would break a long word across lines, so the block wraps words itself and clips the rest.
 */
export function getBlockText(
  event: CalendarEvent,
  area: TextArea,
  { clients, locations, clock }: CalendarContextValue,
): { title: string; detail: string } {
  const isWide = area.size === 'wide';
  const { fontSize, lineHeight } = BLOCK_TEXT_STYLES[area.size].title;
  const lineCount = Math.floor(area.height / lineHeight);
  const title = isWide ? formatEventTitle(event, clients) : formatShortTitle(event, clients);
  const time = isWide
    ? joinDetails(formatEventTimeRange(event, clock), STATUS_LABELS[event.status])
    : formatTime(getTimePart(event.start), clock).replace(/ [AP]M/, '');
  if (lineCount < 2) return { title, detail: isWide ? `  ${time}` : '' };

  const maxLineLength = area.width / (fontSize * CHARACTER_WIDTH_EM);
  const titleLines = wrapWords(title, maxLineLength).slice(
    0,
    Math.min(lineCount - 1, MAX_TITLE_LINE_COUNT),
  );
  const detailLines = [
    area.width >= MIN_DETAIL_WIDTH && time,
    isWide && findRecord(locations, event.locationId)?.name,
  ]
    .filter(Boolean)
    .slice(0, lineCount - titleLines.length);
  return { title: titleLines.join('\n'), detail: detailLines.map((line) => `\n${line}`).join('') };
}

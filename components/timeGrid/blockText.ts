import compact from 'lodash/compact';

import type { CalendarContextValue } from '@/components/calendar/CalendarContext';
import { formatShortTitle, STATUS_LABELS } from '@/components/calendar/eventLabels';
import { TEXT_STYLES } from '@/constants/typography';
import { formatEventTimeRange } from '@/domain/events/eventTime';
import { formatEventTitle } from '@/domain/events/eventTitle';
import { findRecord } from '@/domain/planner/plannerData';
import type { CalendarEvent } from '@/types/event.types';
import { formatTime } from '@/utils/dateFormat';
import { getTimePart } from '@/utils/localTime';
import { joinDetails, truncateText } from '@/utils/text';
import { wrapWords } from '@/utils/wrapWords';

// Advance widths of Inter, in ems.
const MEAN_CHARACTER_WIDTH_EM = 0.56;
const NARROW_CHARACTER_WIDTH_EM = 0.42;
const MAX_TITLE_LINE_COUNT = 3;
/** A narrower block has no room for a time. */
const MIN_DETAIL_WIDTH = 30;

export const BLOCK_TEXT_STYLES = { wide: TEXT_STYLES.chip, narrow: TEXT_STYLES.block };

interface TextArea {
  width: number;
  /** Less than `width` when a button is beside the title. */
  titleWidth: number;
  height: number;
  size: keyof typeof BLOCK_TEXT_STYLES;
}

interface BlockText {
  title: string;
  /** Continues `title`, in a lighter font. */
  detail: string;
}

/**
 * Returns the width of a block's `Text`, which the block clips. No line of `getBlockText` is longer,
 * so native layout never breaks a word. iOS draws the whole frame into a bitmap, so it stays small.
 */
export function getTextFrameWidth({ width, size }: TextArea): number {
  return getMaxVisibleLength(width, size) * BLOCK_TEXT_STYLES[size].fontSize;
}

function getMaxVisibleLength(width: number, size: TextArea['size']): number {
  return Math.ceil(width / (BLOCK_TEXT_STYLES[size].fontSize * NARROW_CHARACTER_WIDTH_EM));
}

/** Returns a block's text, wrapped at spaces with explicit line breaks. */
export function getBlockText(
  event: CalendarEvent,
  area: TextArea,
  { clients, locations, clock }: CalendarContextValue,
): BlockText {
  const isWide = area.size === 'wide';
  const { fontSize, lineHeight } = BLOCK_TEXT_STYLES[area.size];
  const lineCount = Math.floor(area.height / lineHeight);
  const maxVisibleLength = getMaxVisibleLength(area.width, area.size);
  const clipLine = (line: string): string => truncateText(line, maxVisibleLength);
  const title = isWide ? formatEventTitle(event, clients) : formatShortTitle(event, clients);
  const time = isWide
    ? joinDetails(formatEventTimeRange(event, clock), STATUS_LABELS[event.status])
    : (STATUS_LABELS[event.status] ??
      formatTime(getTimePart(event.start), clock).replace(/ [AP]M/, ''));
  if (lineCount < 2) {
    return {
      title: clipLine(title),
      detail: isWide ? clipLine(`${title}  ${time}`).slice(title.length) : '',
    };
  }

  const wrapLength = area.titleWidth / (fontSize * MEAN_CHARACTER_WIDTH_EM);
  const titleLines = wrapWords(title, wrapLength).slice(
    0,
    Math.min(lineCount - 1, MAX_TITLE_LINE_COUNT),
  );
  const detailLines = compact([
    area.width >= MIN_DETAIL_WIDTH && time,
    isWide && findRecord(locations, event.locationId)?.name,
  ]).slice(0, lineCount - titleLines.length);
  return {
    title: titleLines.map(clipLine).join('\n'),
    detail: detailLines.map((line) => `\n${clipLine(line)}`).join(''),
  };
}

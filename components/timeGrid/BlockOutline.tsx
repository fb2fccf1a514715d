import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { hasOverlap } from '@/domain/events/eventQueries';
import type { CalendarMode } from '@/types/calendar.types';
import type { CalendarEvent } from '@/types/event.types';

import { BLOCK_RADIUS } from './gridGeometry';

/** The event being copied or moved, a copy of this session, or a copy that overlaps an event. */
export type BlockHighlight = 'source' | 'copy' | 'overlap';

export function getBlockHighlight(
  event: CalendarEvent,
  dayEvents: readonly CalendarEvent[],
  mode: CalendarMode,
): BlockHighlight | null {
  if (mode.type === 'browse') return null;
  if (mode.type === 'move') return mode.eventId === event.id ? 'source' : null;
  if (mode.source?.type === 'event' && mode.source.eventId === event.id) return 'source';
  if (!mode.copyIds.includes(event.id)) return null;
  return hasOverlap(event, dayEvents) ? 'overlap' : 'copy';
}

interface BlockOutlineProps {
  highlight: BlockHighlight;
  eventColor: string;
  frame: ViewStyle;
}

export function BlockOutline({ highlight, eventColor, frame }: BlockOutlineProps): ReactElement {
  const { colors, selectionShades } = useCalendarContext();
  const borderStyles: Record<BlockHighlight, ViewStyle> = {
    source: { borderWidth: 2, borderColor: selectionShades.solid },
    copy: { borderWidth: 1.5, borderColor: eventColor },
    overlap: { borderWidth: 2, borderColor: colors.warning, borderStyle: 'dashed' },
  };
  return (
    <View
      testID={`${highlight}-outline`}
      pointerEvents="none"
      style={[{ position: 'absolute', borderRadius: BLOCK_RADIUS }, frame, borderStyles[highlight]]}
    />
  );
}

import { EventDetailSheet } from '@/components/events/EventDetailSheet';
import { MarkerSheet } from '@/components/markers/MarkerSheet';
import { TemplatePickerSheet } from '@/components/templates/TemplatePickerSheet';
import { setEventStart } from '@/domain/events/eventFactory';
import { findEvent } from '@/domain/events/eventQueries';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useCalendarActions, useModeActions } from '@/hooks/useCalendar';
import { useEventRescheduling } from '@/hooks/useEventRescheduling';
import { usePlannerActions } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import { isChoosingTarget } from '@/stores/modeStore';
import type { CalendarMode, CalendarSlot } from '@/types/calendar.types';
import type { LocalDate } from '@/types/date.types';
import type { CalendarEvent } from '@/types/event.types';
import { getTimePart, joinDateTime } from '@/utils/localTime';

export interface CalendarHandlers {
  onSlotPress: (slot: CalendarSlot) => void;
  onDayPress: (date: LocalDate) => void;
  onEventPress: (event: CalendarEvent, date: LocalDate) => void;
  onMarkersPress: (date: LocalDate) => void;
}

/** Returns what each tap on the calendar does. The handlers read the mode when they run. */
export function useCalendarHandlers(): CalendarHandlers {
  const { modeStore } = useStores();
  const { playHaptic } = useServices();
  const { getPlannerData } = usePlannerActions();
  const { selectSlot, showDate } = useCalendarActions();
  const { exitMode, pasteCopy, startCopyMode } = useModeActions();
  const { openSheet } = useSheet();
  const rescheduleEvent = useEventRescheduling();
  const getMode = (): CalendarMode => modeStore.getState().mode;

  function moveEvent(eventId: string, { date, time }: CalendarSlot): void {
    const event = findEvent(getPlannerData(), eventId);
    exitMode();
    if (event)
      rescheduleEvent(
        event,
        setEventStart(event, joinDateTime(date, time ?? getTimePart(event.start))),
      );
  }

  function onSlotPress(slot: CalendarSlot): void {
    const mode = getMode();
    if (mode.type === 'move') {
      moveEvent(mode.eventId, slot);
    } else if (isChoosingTarget(mode)) {
      pasteCopy(slot);
    } else {
      openSheet(<TemplatePickerSheet {...slot} />, () => selectSlot(null));
      selectSlot(slot);
    }
  }

  function onDayPress(date: LocalDate): void {
    if (isChoosingTarget(getMode())) onSlotPress({ date, time: null });
    else showDate(date, 'day');
  }

  function onMarkersPress(date: LocalDate): void {
    if (isChoosingTarget(getMode())) onSlotPress({ date, time: null });
    else openSheet(<MarkerSheet date={date} />);
  }

  function onEventPress(event: CalendarEvent, date: LocalDate): void {
    if (isChoosingTarget(getMode())) {
      onSlotPress({ date, time: null });
    } else if (getMode().type === 'copy') {
      playHaptic('selection');
      startCopyMode({ type: 'event', eventId: event.id });
    } else {
      openSheet(<EventDetailSheet eventId={event.id} />);
    }
  }

  return { onSlotPress, onDayPress, onEventPress, onMarkersPress };
}

import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useShareEventAction } from '@/components/ics/useShareEventAction';
import { useDialogs } from '@/components/sheets/useDialogs';
import { useVisitStatusActions } from '@/components/statements/useVisitStatusActions';
import { type ActionItem, ActionTile } from '@/components/ui/ActionTile';
import { useWeeklyActions } from '@/components/weekly/useWeeklyActions';
import { createEventCopy } from '@/domain/events/eventFactory';
import { formatEventSchedule } from '@/domain/events/eventTime';
import { formatEventTitle } from '@/domain/events/eventTitle';
import { canSaveAsTemplate, createTemplateDraft } from '@/domain/templates/templateFactory';
import { useServices } from '@/hooks/useAppContext';
import { useModeActions } from '@/hooks/useCalendar';
import { useCalendarNavigation } from '@/hooks/useCalendarNavigation';
import { usePlannerData, useSetting } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { CalendarEvent } from '@/types/event.types';
import { getDatePart } from '@/utils/localTime';

import { useEventChanges } from './useEventChanges';

interface EventActionsProps {
  event: CalendarEvent;
}

/** The action tiles of the event detail. Every action closes the detail first. */
export function EventActions({ event }: EventActionsProps): ReactElement {
  const navigation = useNavigation();
  const openCalendar = useCalendarNavigation();
  const { createId } = useServices();
  const { closeSheet } = useSheet();
  const { showActions } = useDialogs();
  const { startCopyMode, startMoveMode } = useModeActions();
  const { removeEvent } = useEventChanges();
  const clock = useSetting('clock');
  const title = usePlannerData(({ clients }) => formatEventTitle(event, clients));
  const weeklyActions = useWeeklyActions(event);
  const visitStatusActions = useVisitStatusActions(event);
  const shareAction = useShareEventAction(event);

  function copyEvent(): void {
    openCalendar(getDatePart(event.start));
    startCopyMode({ type: 'event', eventId: event.id });
  }

  function moveEvent(): void {
    openCalendar(getDatePart(event.start));
    startMoveMode(event.id);
  }

  function duplicateEvent(): void {
    navigation.navigate('EventEditor', { draft: createEventCopy(event, createId(), event.start) });
  }

  function saveAsTemplate(): void {
    navigation.navigate('TemplateEditor', { draft: createTemplateDraft(event) });
  }

  function showMoreActions(): void {
    const actions: (ActionItem | null | false)[] = [
      { label: 'Move to…', icon: 'open-with', onPress: moveEvent },
      ...visitStatusActions,
      ...weeklyActions,
      canSaveAsTemplate(event) && {
        label: 'Save as template',
        icon: 'dashboard-customize',
        onPress: saveAsTemplate,
      },
      shareAction,
    ];
    showActions({
      title,
      subtitle: formatEventSchedule(event, clock),
      actions: compact(actions).map((action) => ({
        ...action,
        onPress: () => closeSheet(action.onPress),
      })),
    });
  }

  return (
    <View className="flex-row gap-2">
      <ActionTile label="Copy to…" icon="content-copy" onPress={() => closeSheet(copyEvent)} />
      <ActionTile
        label="Duplicate"
        icon="control-point-duplicate"
        onPress={() => closeSheet(duplicateEvent)}
      />
      <ActionTile label="More" icon="more-horiz" onPress={showMoreActions} />
      <ActionTile
        label="Delete"
        icon="delete-outline"
        isDestructive
        onPress={() => closeSheet(() => removeEvent(event))}
      />
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';

import type { ActionItem } from '@/components/ui/ActionTile';
import { createWeeklyRuleDraft } from '@/domain/weekly/ruleFactory';
import { useServices } from '@/hooks/useAppContext';
import type { CalendarEvent } from '@/types/event.types';
import { toLocalDateTime } from '@/utils/localTime';

/** "Repeat weekly" for an event, or "Edit weekly event" for an occurrence. */
export function useWeeklyActions(event: CalendarEvent): ActionItem[] {
  const navigation = useNavigation();
  const { clock } = useServices();
  const ruleId = event.weeklyRuleId;

  function openRuleEditor(): void {
    navigation.navigate(
      'WeeklyRuleEditor',
      ruleId
        ? { ruleId }
        : {
            draft: createWeeklyRuleDraft(event, toLocalDateTime(clock.getNow())),
            sourceEventId: event.id,
          },
    );
  }

  return [
    {
      label: ruleId ? 'Edit weekly event' : 'Repeat weekly',
      icon: 'event-repeat',
      onPress: openRuleEditor,
    },
  ];
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ActionItem } from '@/components/ui/ActionTile';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { SwipeCard } from '@/components/ui/SwipeCard';
import { EVENT_COLORS } from '@/constants/palette';
import { formatEventTimeRange } from '@/domain/events/eventTime';
import { formatEventTitle } from '@/domain/events/eventTitle';
import { findRecord } from '@/domain/planner/plannerData';
import { getOccurrence } from '@/domain/weekly/occurrences';
import {
  formatRecurrence,
  formatRulePeriod,
  formatWeekInterval,
} from '@/domain/weekly/recurrenceText';
import type { RuleWithStatus } from '@/domain/weekly/ruleStatus';
import { useToday } from '@/hooks/useClock';
import { usePlannerData, useSetting } from '@/hooks/usePlanner';
import { joinDetails } from '@/utils/text';

import { useWeeklyRuleChanges } from './useWeeklyRuleChanges';
import { WeekdayDots } from './WeekdayDots';

export function WeeklyRuleCard({ rule, status }: RuleWithStatus): ReactElement {
  const navigation = useNavigation();
  const { pauseRule, resumeRule, removeRule } = useWeeklyRuleChanges();
  const today = useToday();
  const clock = useSetting('clock');
  const title = usePlannerData(({ clients }) => formatEventTitle(rule, clients));
  const template = usePlannerData(({ templates }) => findRecord(templates, rule.templateId));
  const color = status === 'active' ? rule.color : EVENT_COLORS.slate;
  const timeText = formatEventTimeRange(getOccurrence(rule, rule.startDate), clock);
  const periodText = formatRulePeriod(rule, status, today);

  const pauseAction: ActionItem = rule.paused
    ? { label: 'Resume', icon: 'play-arrow', onPress: () => resumeRule(rule) }
    : { label: 'Pause', icon: 'pause', onPress: () => pauseRule(rule) };
  const deleteAction: ActionItem = {
    label: 'Delete',
    icon: 'delete-outline',
    isDestructive: true,
    onPress: () => removeRule(rule),
  };

  return (
    <SwipeCard
      recordId={rule.id}
      title={title}
      actions={status === 'ended' ? [deleteAction] : [pauseAction, deleteAction]}
    >
      {(triggerProps) => (
        <>
          <Row
            {...triggerProps}
            title={title}
            subtitle={joinDetails(
              timeText,
              rule.intervalWeeks > 1 && formatWeekInterval(rule.intervalWeeks),
              periodText,
            )}
            label={[title, formatRecurrence(rule), timeText, periodText, status]
              .filter(Boolean)
              .join(', ')}
            leading={<IconTile icon={template?.icon ?? 'event-repeat'} color={color} />}
            onPress={() => navigation.navigate('WeeklyRuleEditor', { ruleId: rule.id })}
          />
          <View className="-mt-1 flex-row flex-wrap items-center gap-2 pb-3">
            <WeekdayDots weekdays={rule.weekdays} color={color} />
            {status !== 'ended' && (
              <Button
                {...pauseAction}
                accessibilityLabel={`${pauseAction.label} ${title}`}
                variant={rule.paused ? 'tinted' : 'outline'}
                size="pill"
              />
            )}
          </View>
        </>
      )}
    </SwipeCard>
  );
}

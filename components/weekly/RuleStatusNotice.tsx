import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { getRuleStatus } from '@/domain/weekly/ruleStatus';
import { useNow } from '@/hooks/useClock';
import { usePlannerData } from '@/hooks/usePlanner';
import type { WeeklyRule } from '@/types/event.types';

import { useWeeklyRuleChanges } from './useWeeklyRuleChanges';

interface RuleStatusNoticeProps {
  /** The rule as it was when the editor opened. */
  rule: WeeklyRule;
}

export function RuleStatusNotice({ rule }: RuleStatusNoticeProps): ReactElement | null {
  const { resumeRule } = useWeeklyRuleChanges();
  const now = useNow();
  const paused = usePlannerData(({ weeklyRules }) => weeklyRules.get(rule.id, rule).paused);

  switch (getRuleStatus({ ...rule, paused }, now)) {
    case 'active':
      return null;
    case 'paused':
      return (
        <Notice
          tone="warning"
          icon="pause-circle-outline"
          message="Paused. Its upcoming events are hidden until you resume it."
          action={{ label: 'Resume', onPress: () => resumeRule(rule) }}
        />
      );
    case 'ended':
      return (
        <Notice
          tone="warning"
          icon="history"
          message="This has ended. To start it again, clear the end date or choose a later one."
        />
      );
  }
}

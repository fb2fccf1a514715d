import capitalize from 'lodash/capitalize';
import countBy from 'lodash/countBy';
import type { ReactElement } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { TimeOffSheet } from '@/components/timeOff/TimeOffSheet';
import { AppText } from '@/components/ui/AppText';
import { CardGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { WeeklyRuleCard } from '@/components/weekly/WeeklyRuleCard';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { EVENT_COLORS } from '@/constants/palette';
import { RULE_STATUSES, sortRulesByStatus } from '@/domain/weekly/ruleStatus';
import { useNow } from '@/hooks/useClock';
import { usePlannerData, useSetting } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { RootScreenProps } from '@/types/navigation.types';
import { addDays, getWeekStartDate } from '@/utils/localDate';
import { getDatePart } from '@/utils/localTime';
import { joinDetails } from '@/utils/text';

export function WeeklyRulesScreen({ navigation }: RootScreenProps<'WeeklyRules'>): ReactElement {
  const { openSheet } = useSheet();
  const now = useNow();
  const weekStart = useSetting('weekStart');
  const weeklyRules = usePlannerData((plannerData) => plannerData.weeklyRules);
  const items = sortRulesByStatus(weeklyRules.values(), now, weekStart).map(
    (item, index, sortedItems) => ({
      ...item,
      id: item.rule.id,
      isFirstOfStatus: item.status !== sortedItems[index - 1]?.status,
    }),
  );
  const statusCounts = countBy(items, (item) => item.status);
  const countLine = joinDetails(
    ...RULE_STATUSES.map((status) => status in statusCounts && `${statusCounts[status]} ${status}`),
  );

  function openTimeOff(): void {
    const nextWeekDate = addDays(getWeekStartDate(getDatePart(now), weekStart), 7);
    openSheet(<TimeOffSheet fromDate={nextWeekDate} toDate={addDays(nextWeekDate, 6)} />);
  }

  return (
    <ListScreen
      title="Weekly events"
      countLine={countLine || '0 weekly events'}
      header={
        items.length > 0 && (
          <CardGroup>
            <Row
              title="Time off"
              subtitle="Skip the days you are away"
              leading={<IconTile icon="beach-access" color={EVENT_COLORS.amber} />}
              onPress={openTimeOff}
            />
          </CardGroup>
        )
      }
      items={items}
      renderItem={({ rule, status, isFirstOfStatus }) => (
        <>
          {isFirstOfStatus && (
            <AppText
              role="heading"
              variant="section"
              tone="foregroundMuted"
              className="mt-1.5 mb-2"
            >
              {capitalize(status)}
            </AppText>
          )}
          <WeeklyRuleCard rule={rule} status={status} />
        </>
      )}
      emptyState={{
        icon: MENU_SECTIONS.weeklyRules.icon,
        color: MENU_SECTIONS.weeklyRules.color,
        title: 'Add your first weekly event',
        message: 'Choose the days and the time once, and your week fills itself in.',
      }}
      addAction={{
        label: 'New weekly event',
        onPress: () => navigation.navigate('WeeklyRuleEditor', {}),
      }}
    />
  );
}

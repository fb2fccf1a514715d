import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BackBar } from '@/components/layout/BackBar';
import { RecordList } from '@/components/layout/RecordList';
import { Screen } from '@/components/layout/Screen';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { ClientTotalRow } from '@/components/overview/ClientTotalRow';
import { OverviewTotals } from '@/components/overview/OverviewTotals';
import { PreviousMonthNotice } from '@/components/overview/PreviousMonthNotice';
import { TemplateHoursChart } from '@/components/overview/TemplateHoursChart';
import { MonthStepper } from '@/components/statements/MonthStepper';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { MENU_SECTIONS } from '@/constants/menuSections';
import { getMonthOverview } from '@/domain/statements/monthOverview';
import { shiftMonth } from '@/domain/statements/months';
import { useCalendarNavigation } from '@/hooks/useCalendarNavigation';
import { useNow, useToday } from '@/hooks/useClock';
import { usePlannerData } from '@/hooks/usePlanner';
import { getLocalMonth, getMonthRange } from '@/utils/localDate';
import { joinDetails } from '@/utils/text';

export function OverviewScreen(): ReactElement {
  const openCalendar = useCalendarNavigation();
  const now = useNow();
  const today = useToday();
  const plannerData = usePlannerData((data) => data);
  const currentMonth = getLocalMonth(today);
  const previousMonth = shiftMonth(currentMonth, -1);
  const [month, setMonth] = useState(currentMonth);
  const overview = getMonthOverview(plannerData, month, now);
  const { templateHours, statements, unpaidCount } = overview;
  const isEmpty = templateHours.length === 0 && statements.length === 0;

  function openMonthInCalendar(): void {
    openCalendar(month === currentMonth ? today : getMonthRange(month).fromDate);
  }

  const header = (
    <View className="gap-5 pb-2">
      <ScreenTitle title="Monthly overview" />
      <View className="gap-2">
        <Card>
          <MonthStepper month={month} onChange={setMonth} />
        </Card>
        {month === currentMonth && (
          <PreviousMonthNotice
            overview={getMonthOverview(plannerData, previousMonth, now)}
            onPress={() => setMonth(previousMonth)}
          />
        )}
        {isEmpty ? (
          <EmptyState
            icon={MENU_SECTIONS.overview.icon}
            color={MENU_SECTIONS.overview.color}
            title="No hours in this month"
            message="Your hours and client totals add up here as you plan events."
            action={{ label: 'Open calendar', onPress: openMonthInCalendar }}
          />
        ) : (
          <OverviewTotals overview={overview} />
        )}
      </View>
      {templateHours.length > 0 && (
        <Section title="Hours by template">
          <TemplateHoursChart templateHours={templateHours} />
        </Section>
      )}
      {statements.length > 0 && (
        <AppText role="heading" variant="section" tone="foregroundMuted">
          {joinDetails('Clients', unpaidCount > 0 && `${unpaidCount} unpaid`)}
        </AppText>
      )}
    </View>
  );

  return (
    <Screen>
      <BackBar />
      <RecordList
        header={header}
        items={statements.map((statement) => ({ id: statement.client.id, statement }))}
        renderItem={({ statement }) => <ClientTotalRow statement={statement} />}
      />
    </Screen>
  );
}

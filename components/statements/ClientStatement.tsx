import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { getDefaultStatementMonth, getStatement } from '@/domain/statements/statement';
import { useNow, useToday } from '@/hooks/useClock';
import { usePlannerData } from '@/hooks/usePlanner';
import type { Client } from '@/types/client.types';
import type { LocalMonth } from '@/types/date.types';
import { getLocalMonth } from '@/utils/localDate';

import { ClientRates } from './ClientRates';
import { MonthStepper } from './MonthStepper';
import { StatementActions } from './StatementActions';
import { StatementTotal } from './StatementTotal';
import { StatementVisits } from './StatementVisits';

interface ClientStatementProps {
  client: Client;
  initialMonth?: LocalMonth;
}

/** The "Statement" and "Rate" sections of the client detail. */
export function ClientStatement({ client, initialMonth }: ClientStatementProps): ReactElement {
  const now = useNow();
  const currentMonth = getLocalMonth(useToday());
  const eventsByDate = usePlannerData((plannerData) => plannerData.eventsByDate);
  const weeklyRules = usePlannerData((plannerData) => plannerData.weeklyRules);
  const schedule = { eventsByDate, weeklyRules };
  const [month, setMonth] = useState(
    () => initialMonth ?? getDefaultStatementMonth(schedule, client, now),
  );
  const statement = getStatement(schedule, client, month, now);
  const hasVisits = statement.lines.length > 0;

  return (
    <View className="gap-5">
      <Section title="Statement">
        <Card className="pt-1">
          <MonthStepper month={month} maxMonth={currentMonth} onChange={setMonth} />
          {hasVisits || statement.balance?.status === 'overpaid' ? (
            <View className="gap-3 px-3.5 pb-3.5">
              <StatementTotal statement={statement} />
              <StatementActions statement={statement} />
            </View>
          ) : (
            <AppText tone="foregroundMuted" className="px-3.5 pt-3 pb-6 text-center">
              {month === currentMonth ? 'No visits yet this month' : 'No visits in this month'}
            </AppText>
          )}
          {hasVisits && <StatementVisits lines={statement.lines} />}
        </Card>
      </Section>
      <ClientRates client={client} statementMonth={month} />
    </View>
  );
}

import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatMoney } from '@/domain/statements/money';
import type { MonthOverview } from '@/domain/statements/monthOverview';
import { formatHours } from '@/domain/statements/statementText';

interface TotalCardProps {
  label: string;
  /** One line each, such as the amounts in different currencies. */
  values: string[];
  tone?: AppTextProps['tone'];
}

/** Takes half a row, or a whole one when its values need more. */
function TotalCard({ label, values, tone }: TotalCardProps): ReactElement {
  return (
    <View className="min-w-[49.9%] grow p-1">
      <Card
        accessible
        role="group"
        aria-label={`${label}: ${values.join(' and ')}`}
        className="grow gap-0.5 px-3.5 py-3"
      >
        <AppText variant="overline" tone="foregroundMuted">
          {label}
        </AppText>
        {values.map((value) => (
          <AppText key={value} variant="sheetTitle" tone={tone} maxFontSizeMultiplier={1.5}>
            {value}
          </AppText>
        ))}
      </Card>
    </View>
  );
}

interface OverviewTotalsProps {
  overview: MonthOverview;
}

export function OverviewTotals({ overview }: OverviewTotalsProps): ReactElement {
  const { templateHours, statements, chargedTotals, dueTotals } = overview;
  const pastMin = sumBy(templateHours, 'pastMin');
  const plannedMin = sumBy(templateHours, 'totalMin') - pastMin;
  const hasAmountDue = dueTotals.some(({ amountMinorUnits }) => amountMinorUnits > 0);

  return (
    <View className="-m-1 flex-row flex-wrap">
      <TotalCard
        label={plannedMin > 0 ? 'Hours so far' : 'Hours'}
        values={[formatHours(pastMin)]}
      />
      {plannedMin > 0 && <TotalCard label="Still planned" values={[formatHours(plannedMin)]} />}
      {plannedMin === 0 && statements.length > 0 && (
        <TotalCard label="Client visits" values={[`${sumBy(statements, 'visitCount')}`]} />
      )}
      {chargedTotals.length > 0 && (
        <>
          <TotalCard label="Charged" values={chargedTotals.map(formatMoney)} />
          <TotalCard
            label="Still due"
            values={dueTotals.map(formatMoney)}
            tone={hasAmountDue ? 'warning' : 'success'}
          />
        </>
      )}
    </View>
  );
}

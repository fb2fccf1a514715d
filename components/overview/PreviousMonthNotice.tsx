import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { EVENT_COLORS } from '@/constants/palette';
import { formatMoney } from '@/domain/statements/money';
import type { MonthOverview } from '@/domain/statements/monthOverview';
import { formatCount, joinDetails } from '@/utils/text';

interface PreviousMonthNoticeProps {
  overview: MonthOverview;
  onPress: () => void;
}

/** Hidden once every client has paid for the previous month. */
export function PreviousMonthNotice({
  overview,
  onPress,
}: PreviousMonthNoticeProps): ReactElement | null {
  const { unpaidCount, dueTotals } = overview;
  if (unpaidCount === 0) return null;

  const amountTexts = dueTotals
    .filter(({ amountMinorUnits }) => amountMinorUnits > 0)
    .map(formatMoney);
  return (
    <Card className="px-3.5">
      <Row
        title="Due from last month"
        subtitle={joinDetails(formatCount(unpaidCount, 'client'), ...amountTexts)}
        leading={<IconTile icon="payments" color={EVENT_COLORS.orange} />}
        onPress={onPress}
      />
    </Card>
  );
}

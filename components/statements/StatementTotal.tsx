import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { formatMoney } from '@/domain/statements/money';
import type { Statement } from '@/domain/statements/statement';
import {
  formatPaymentSummary,
  formatVisitBreakdown,
  formatVisitSummary,
} from '@/domain/statements/statementText';
import { formatCount } from '@/utils/text';

import { PAYMENT_BADGES } from './paymentBadges';

interface StatementTotalProps {
  statement: Statement;
}

/** Leads with the amount, or with the visit count when the client has no rate. */
export function StatementTotal({ statement }: StatementTotalProps): ReactElement {
  const { balance, visitCount } = statement;
  const badge = balance && PAYMENT_BADGES[balance.status];
  const hasPaymentDifference = balance?.status === 'partlyPaid' || balance?.status === 'overpaid';

  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="pageTitle" maxFontSizeMultiplier={1.5} className="shrink">
          {balance ? formatMoney(balance.total) : formatCount(visitCount, 'visit')}
        </AppText>
        {badge && <Badge {...badge} />}
      </View>
      <AppText variant="metadata" tone="foregroundMuted">
        {balance ? formatVisitSummary(statement) : formatVisitBreakdown(statement)}
      </AppText>
      {hasPaymentDifference && (
        <AppText variant="overline" tone={badge?.tone}>
          {formatPaymentSummary(balance)}
        </AppText>
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDialogs } from '@/components/sheets/useDialogs';
import { Button } from '@/components/ui/Button';
import { formatMoney } from '@/domain/statements/money';
import { formatMonth } from '@/domain/statements/months';
import { type Balance, isAmountDue, setPaidAmount } from '@/domain/statements/payments';
import type { Statement } from '@/domain/statements/statement';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';

import { useStatementSharing } from './useStatementSharing';

interface StatementActionsProps {
  statement: Statement;
}

export function StatementActions({ statement }: StatementActionsProps): ReactElement {
  const { client, month, balance } = statement;
  const { playHaptic } = useServices();
  const { commitChanges } = usePlannerActions();
  const { confirmAction } = useDialogs();
  const shareStatement = useStatementSharing();
  const buttonProps = { size: 'compact', className: 'min-w-[46%] grow' } as const;

  function markPaid({ total }: Balance): void {
    playHaptic('success');
    commitChanges(
      setPaidAmount(client, month, total.amountMinorUnits),
      `${formatMonth(month)} marked paid`,
    );
  }

  async function markUnpaid({ paid }: Balance): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Mark ${formatMonth(month)} unpaid?`,
      message: `The payment of ${formatMoney(paid)} will be removed.`,
      confirmLabel: 'Remove payment',
    });
    if (isConfirmed)
      commitChanges(setPaidAmount(client, month, 0), `${formatMonth(month)} marked unpaid`);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...buttonProps}
        label="Share"
        icon="ios-share"
        variant="tinted"
        onPress={() => shareStatement(statement)}
      />
      {balance && isAmountDue(balance) && (
        <Button {...buttonProps} label="Mark paid" onPress={() => markPaid(balance)} />
      )}
      {balance && balance.paid.amountMinorUnits > 0 && (
        <Button
          {...buttonProps}
          label="Mark unpaid"
          variant="neutral"
          onPress={() => markUnpaid(balance)}
        />
      )}
    </View>
  );
}

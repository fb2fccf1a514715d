import compact from 'lodash/compact';

import { useDialogs } from '@/components/sheets/useDialogs';
import type { ActionItem } from '@/components/ui/ActionTile';
import type { ButtonVariant } from '@/components/ui/Button';
import { formatMoney } from '@/domain/statements/money';
import { formatMonth } from '@/domain/statements/months';
import { isAmountDue, setPaidAmount } from '@/domain/statements/payments';
import type { Statement } from '@/domain/statements/statement';
import { useServices } from '@/hooks/useAppContext';
import { usePlannerActions } from '@/hooks/usePlanner';
import { joinDetails } from '@/utils/text';

interface PaymentAction extends ActionItem {
  variant: ButtonVariant;
}

/** "Mark paid" while an amount is due, and "Mark unpaid" once there is a payment. */
export function usePaymentActions({ client, month, balance }: Statement): PaymentAction[] {
  const { playHaptic } = useServices();
  const { commitChanges } = usePlannerActions();
  const { confirmAction } = useDialogs();
  if (!balance) return [];

  const { total, paid } = balance;
  const statementName = joinDetails(client.name, formatMonth(month));

  function markPaid(): void {
    playHaptic('success');
    commitChanges(
      setPaidAmount(client, month, total.amountMinorUnits),
      `${statementName} marked paid`,
    );
  }

  async function markUnpaid(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Mark ${formatMonth(month)} unpaid?`,
      message: `The payment of ${formatMoney(paid)} will be removed.`,
      confirmLabel: 'Remove payment',
    });
    if (isConfirmed)
      commitChanges(setPaidAmount(client, month, 0), `${statementName} marked unpaid`);
  }

  return compact<PaymentAction>([
    isAmountDue(balance) && {
      label: 'Mark paid',
      icon: 'check',
      variant: 'primary',
      onPress: markPaid,
    },
    paid.amountMinorUnits > 0 && {
      label: 'Mark unpaid',
      icon: 'undo',
      variant: 'neutral',
      onPress: markUnpaid,
    },
  ]);
}

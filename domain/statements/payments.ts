import type { Client } from '@/types/client.types';
import type { LocalMonth } from '@/types/date.types';
import type { ChangeSet } from '@/types/planner.types';

import type { Money } from './money';
import { findMonthCurrency } from './rates';

type PaymentStatus = 'notCharged' | 'unpaid' | 'partlyPaid' | 'paid' | 'overpaid';

export interface Balance {
  status: PaymentStatus;
  total: Money;
  paid: Money;
  /** `due` and `credit` are never negative, and at most one of them is positive. */
  due: Money;
  credit: Money;
}

function getPaymentStatus(totalMinorUnits: number, paidMinorUnits: number): PaymentStatus {
  if (paidMinorUnits === 0) return totalMinorUnits === 0 ? 'notCharged' : 'unpaid';
  if (paidMinorUnits === totalMinorUnits) return 'paid';
  return paidMinorUnits < totalMinorUnits ? 'partlyPaid' : 'overpaid';
}

/** Returns null when no rate applies in `month`. */
export function createBalance(
  client: Client,
  month: LocalMonth,
  totalMinorUnits: number,
): Balance | null {
  const currency = findMonthCurrency(client.rates, month);
  if (!currency) return null;
  const paidMinorUnits = client.payments
    .filter((payment) => payment.month === month)
    .reduce((sum, payment) => sum + payment.amountMinorUnits, 0);
  return {
    status: getPaymentStatus(totalMinorUnits, paidMinorUnits),
    total: { currency, amountMinorUnits: totalMinorUnits },
    paid: { currency, amountMinorUnits: paidMinorUnits },
    due: { currency, amountMinorUnits: Math.max(totalMinorUnits - paidMinorUnits, 0) },
    credit: { currency, amountMinorUnits: Math.max(paidMinorUnits - totalMinorUnits, 0) },
  };
}

export function isAmountDue(balance: Balance | null): boolean {
  return balance !== null && balance.due.amountMinorUnits > 0;
}

/** Sets all that `client` has paid for `month`; 0 removes the payment. */
export function setPaidAmount(
  client: Client,
  month: LocalMonth,
  amountMinorUnits: number,
): ChangeSet {
  const payments = client.payments.filter((payment) => payment.month !== month);
  if (amountMinorUnits > 0) payments.push({ month, amountMinorUnits });
  return { clients: { put: [{ ...client, payments }] } };
}

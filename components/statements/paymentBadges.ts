import type { BadgeProps } from '@/components/ui/Badge';
import type { Balance } from '@/domain/statements/payments';

export const PAYMENT_BADGES: Record<Balance['status'], BadgeProps | null> = {
  notCharged: null,
  unpaid: { label: 'Unpaid', tone: 'warning' },
  partlyPaid: { label: 'Partly paid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  overpaid: { label: 'Overpaid', tone: 'action' },
};

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { Statement } from '@/domain/statements/statement';

import { usePaymentActions } from './usePaymentActions';
import { useShareStatementAction } from './useShareStatementAction';

const BUTTON_LAYOUT = { size: 'compact', className: 'min-w-[46%] grow' } as const;

interface StatementActionsProps {
  statement: Statement;
}

export function StatementActions({ statement }: StatementActionsProps): ReactElement {
  const shareAction = useShareStatementAction(statement);
  const paymentActions = usePaymentActions(statement);

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button {...BUTTON_LAYOUT} {...shareAction} variant="tinted" />
      {paymentActions.map(({ label, variant, onPress }) => (
        <Button key={label} {...BUTTON_LAYOUT} label={label} variant={variant} onPress={onPress} />
      ))}
    </View>
  );
}

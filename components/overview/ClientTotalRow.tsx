import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ClientAvatar } from '@/components/clients/ClientAvatar';
import { AmountRow } from '@/components/statements/AmountRow';
import { PAYMENT_BADGES } from '@/components/statements/paymentBadges';
import { usePaymentActions } from '@/components/statements/usePaymentActions';
import { useShareStatementAction } from '@/components/statements/useShareStatementAction';
import { SwipeCard } from '@/components/ui/SwipeCard';
import type { Statement } from '@/domain/statements/statement';
import { formatVisitSummary } from '@/domain/statements/statementText';

interface ClientTotalRowProps {
  statement: Statement;
}

export function ClientTotalRow({ statement }: ClientTotalRowProps): ReactElement {
  const navigation = useNavigation();
  const shareAction = useShareStatementAction(statement);
  const paymentActions = usePaymentActions(statement);
  const { client, month, balance } = statement;

  return (
    <SwipeCard
      recordId={`${client.id}/${month}`}
      title={client.name}
      actions={[shareAction, ...paymentActions]}
    >
      {(triggerProps) => (
        <AmountRow
          {...triggerProps}
          title={client.name}
          subtitle={formatVisitSummary(statement)}
          amount={balance && balance.total}
          badge={balance && PAYMENT_BADGES[balance.status]}
          leading={<ClientAvatar client={client} size={38} />}
          onPress={() =>
            navigation.navigate('ClientDetail', { clientId: client.id, statementMonth: month })
          }
        />
      )}
    </SwipeCard>
  );
}

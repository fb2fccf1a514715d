import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClientAvatar } from '@/components/clients/ClientAvatar';
import { PAYMENT_BADGES } from '@/components/statements/paymentBadges';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { formatMoney } from '@/domain/statements/money';
import type { Statement } from '@/domain/statements/statement';
import { formatVisitSummary } from '@/domain/statements/statementText';

interface ClientTotalRowProps {
  statement: Statement;
}

export function ClientTotalRow({ statement }: ClientTotalRowProps): ReactElement {
  const navigation = useNavigation();
  const { client, month, balance } = statement;
  const summary = formatVisitSummary(statement);
  const amountText = balance && formatMoney(balance.total);
  const badge = balance && PAYMENT_BADGES[balance.status];

  return (
    <Card className="px-3.5">
      <Row
        title={client.name}
        subtitle={summary}
        label={[client.name, summary, amountText, badge?.label].filter(Boolean).join(', ')}
        leading={<ClientAvatar client={client} size={38} />}
        trailing={
          amountText ? (
            <View className="max-w-1/2 items-end gap-1">
              <AppText variant="rowTitle" numberOfLines={1} adjustsFontSizeToFit>
                {amountText}
              </AppText>
              {badge && <Badge {...badge} />}
            </View>
          ) : undefined
        }
        onPress={() =>
          navigation.navigate('ClientDetail', { clientId: client.id, statementMonth: month })
        }
      />
    </Card>
  );
}

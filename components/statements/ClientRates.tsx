import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { suggestRateDate } from '@/domain/statements/rates';
import { formatRate, formatRatePeriod } from '@/domain/statements/rateText';
import { useToday } from '@/hooks/useClock';
import type { Client } from '@/types/client.types';
import type { LocalDate, LocalMonth } from '@/types/date.types';

interface ClientRatesProps {
  client: Client;
  statementMonth: LocalMonth;
}

export function ClientRates({ client, statementMonth }: ClientRatesProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { rates } = client;

  function openEditor(fromDate: LocalDate): void {
    navigation.navigate('RateEditor', { clientId: client.id, fromDate });
  }

  return (
    <Section title="Rate">
      {rates.length > 0 && (
        <CardGroup>
          {orderBy(rates, 'fromDate', 'desc').map((rate) => (
            <Row
              key={rate.fromDate}
              icon="payments"
              title={formatRate(rate)}
              subtitle={formatRatePeriod(rate, rates)}
              onPress={() => openEditor(rate.fromDate)}
            />
          ))}
        </CardGroup>
      )}
      <Button
        label={rates.length > 0 ? 'New rate' : 'Add a rate'}
        icon="add"
        variant="dashed"
        onPress={() => openEditor(suggestRateDate(rates, statementMonth, today))}
      />
    </Section>
  );
}

import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EventDetailSheet } from '@/components/events/EventDetailSheet';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { formatEventStart } from '@/domain/events/eventTime';
import type { StatementLine } from '@/domain/statements/statement';
import { formatLineDetails } from '@/domain/statements/statementText';
import { useSetting } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import { joinDetails } from '@/utils/text';

import { AmountRow } from './AmountRow';

interface StatementVisitsProps {
  lines: readonly StatementLine[];
}

export function StatementVisits({ lines }: StatementVisitsProps): ReactElement {
  const { openSheet } = useSheet();
  const clock = useSetting('clock');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="mx-3.5 border-t border-border">
      <Row
        title={isExpanded ? 'Hide visits' : 'Show visits'}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'expand-less' : 'expand-more'} tone="foregroundMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        lines.map((line) => (
          <AmountRow
            key={line.event.id}
            title={formatEventStart(line.event, clock)}
            subtitle={joinDetails(formatLineDetails(line), line.event.title)}
            amount={line.charge}
            className="border-t border-border"
            onPress={() => openSheet(<EventDetailSheet eventId={line.event.id} />)}
          />
        ))}
    </View>
  );
}

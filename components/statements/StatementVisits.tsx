import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EventDetailSheet } from '@/components/events/EventDetailSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { formatEventStart } from '@/domain/events/eventTime';
import { formatMoney } from '@/domain/statements/money';
import type { StatementLine } from '@/domain/statements/statement';
import { formatLineDetails } from '@/domain/statements/statementText';
import { useSetting } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import { joinDetails } from '@/utils/text';

interface VisitRowProps {
  line: StatementLine;
}

function VisitRow({ line }: VisitRowProps): ReactElement {
  const { openSheet } = useSheet();
  const title = formatEventStart(line.event, useSetting('clock'));
  const subtitle = joinDetails(formatLineDetails(line), line.event.title);
  const amountText = line.charge && formatMoney(line.charge);
  return (
    <Row
      title={title}
      subtitle={subtitle}
      label={[title, subtitle, amountText].filter(Boolean).join(', ')}
      trailing={amountText ? <AppText variant="label">{amountText}</AppText> : null}
      className="border-t border-border"
      onPress={() => openSheet(<EventDetailSheet eventId={line.event.id} />)}
    />
  );
}

interface StatementVisitsProps {
  lines: readonly StatementLine[];
}

export function StatementVisits({ lines }: StatementVisitsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="mx-3.5 border-t border-border">
      <Row
        title={isExpanded ? 'Hide visits' : 'Show visits'}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'expand-less' : 'expand-more'} tone="foregroundMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && lines.map((line) => <VisitRow key={line.event.id} line={line} />)}
    </View>
  );
}

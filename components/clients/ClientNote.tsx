import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';

const COLLAPSED_LINE_COUNT = 3;
/** About five lines. A longer note would push the upcoming events off a small screen. */
const MAX_UNCOLLAPSED_LENGTH = 200;

interface ClientNoteProps {
  note: string;
}

export function ClientNote({ note }: ClientNoteProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = note.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <Section title="Note">
      <Card className="p-3.5">
        <AppText
          selectable={!isLong || isExpanded}
          tone="foregroundSecondary"
          numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        >
          {note}
        </AppText>
        {isLong && (
          <Button
            label={isExpanded ? 'Show less' : 'Read the whole note'}
            variant="plain"
            size="pill"
            className="-mx-3.5 -mb-3 self-start"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Card>
    </Section>
  );
}

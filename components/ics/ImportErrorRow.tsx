import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import type { ImportError, ImportOutcome } from '@/domain/ics/importErrors';

const OUTCOME_BADGES: Record<ImportOutcome, BadgeProps> = {
  rejected: { label: 'Not read', tone: 'danger' },
  unreadable: { label: 'Not read', tone: 'danger' },
  omitted: { label: 'Left out', tone: 'warning' },
  adjusted: { label: 'Changed', tone: 'action' },
};

interface ImportErrorRowProps {
  importError: ImportError;
}

export function ImportErrorRow({ importError }: ImportErrorRowProps): ReactElement {
  return (
    <Card accessible className="gap-1 px-3.5 py-3">
      <View className="flex-row items-start gap-3">
        <AppText variant="rowTitle" numberOfLines={2} className="flex-1">
          {importError.title ?? 'End of the file'}
        </AppText>
        <Badge {...OUTCOME_BADGES[importError.outcome]} />
      </View>
      <AppText variant="metadata" tone="foregroundSecondary">
        {importError.message}
      </AppText>
    </Card>
  );
}

import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { EVENT_COLORS } from '@/constants/palette';
import type { ImportItem, ImportPreview } from '@/domain/ics/importPreview';
import { formatCount } from '@/utils/text';

import { formatItemsPeriod, formatPreviewHeadline, formatRecordCounts } from './importText';

interface ImportSummaryProps {
  preview: ImportPreview;
  selectedItems: readonly ImportItem[];
  newLocationCount: number;
}

export function ImportSummary({
  preview,
  selectedItems,
  newLocationCount,
}: ImportSummaryProps): ReactElement {
  const { duplicateCount, importErrors } = preview;
  const hasUnreadableEntry = importErrors.some(({ outcome }) => outcome === 'unreadable');
  const periodText = formatItemsPeriod(selectedItems);
  const summaryLines = compact<{ icon: IconName; text: string }>([
    { icon: 'event', text: formatRecordCounts(selectedItems) || 'Nothing will be added' },
    periodText !== null && { icon: 'date-range', text: periodText },
    newLocationCount > 0 && { icon: 'place', text: formatCount(newLocationCount, 'new location') },
    duplicateCount > 0 && {
      icon: 'done-all',
      text: `${formatCount(duplicateCount, 'is', 'are')} already in your planner`,
    },
  ]);

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        {hasUnreadableEntry ? (
          <IconTile icon="error-outline" color={EVENT_COLORS.orange} />
        ) : (
          <IconTile icon="task-alt" color={EVENT_COLORS.green} />
        )}
        <AppText role="heading" variant="sheetTitle" className="flex-1">
          {formatPreviewHeadline(preview)}
        </AppText>
      </View>
      <View className="gap-1.5 border-t border-border pt-3">
        {summaryLines.map(({ icon, text }) => (
          <View key={icon} className="flex-row items-center gap-2.5">
            <Icon name={icon} size={18} tone="foregroundMuted" />
            <AppText tone="foregroundSecondary" className="flex-1">
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useTheme } from '@/hooks/useTheme';

interface ProgressCardProps {
  title: string;
  /** 0..1; without it, the card shows a spinner. */
  progress?: number;
}

export function ProgressCard({ title, progress }: ProgressCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="rowTitle" aria-live="polite" className="shrink">
          {title}
        </AppText>
        {progress === undefined ? (
          <ActivityIndicator aria-label={title} color={colors.action} />
        ) : (
          <AppText variant="rowTitle" tone="action">{`${Math.round(progress * 100)}%`}</AppText>
        )}
      </View>
      {progress !== undefined && <ProgressBar label={title} fraction={progress} />}
      <AppText variant="metadata" tone="foregroundMuted">
        Keep Dittoday open until this is done.
      </AppText>
    </Card>
  );
}

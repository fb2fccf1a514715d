import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

export type StatusTone = 'action' | 'success' | 'warning' | 'danger';

export interface BadgeProps {
  label: string;
  tone: StatusTone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="rounded-full px-2 py-1" style={{ backgroundColor: colors[`${tone}Tint`] }}>
      <AppText variant="tag" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
}

export function ScreenTitle({ title, subtitle }: ScreenTitleProps): ReactElement {
  return (
    <View className="gap-0.5">
      <AppText role="heading" variant="pageTitle" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      {!!subtitle && (
        <AppText variant="metadata" tone="foregroundMuted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

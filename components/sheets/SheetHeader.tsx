import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useSheet } from '@/hooks/useSheet';

import { useSheetFocus } from './useSheetFocus';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the close button. */
  headerAction?: ReactNode;
}

export function SheetHeader({
  title,
  subtitle,
  leading,
  headerAction,
}: SheetHeaderProps): ReactElement {
  const { closeSheet } = useSheet();
  const titleRef = useSheetFocus();
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1 gap-0.5">
        <AppText ref={titleRef} role="heading" variant="sheetTitle" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="metadata" tone="foregroundMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {headerAction ?? <IconButton label="Close" icon="close" isRound onPress={closeSheet} />}
    </View>
  );
}

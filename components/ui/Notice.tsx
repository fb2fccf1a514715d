import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import type { StatusTone } from './Badge';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

export interface NoticeProps {
  message: string;
  tone?: StatusTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline hint, warning or error. */
export function Notice({
  message,
  tone = 'action',
  icon = 'info-outline',
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="flex-row gap-2.5 rounded-control p-3"
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      <Icon name={icon} size={18} tone={tone} />
      <View className="flex-1 items-start">
        <AppText variant="metadata" aria-live="polite" className="max-w-full">
          {message}
        </AppText>
        {action && <Button {...action} variant="outline" size="pill" className="mt-2" />}
      </View>
    </View>
  );
}

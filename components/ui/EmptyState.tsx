import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EVENT_COLORS } from '@/constants/palette';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface EmptyStateProps {
  icon: IconName;
  color?: string;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ icon, color, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-1.5 px-4 py-9">
      <IconTile icon={icon} color={color ?? EVENT_COLORS.blue} size={64} />
      <AppText role="heading" variant="sheetTitle" className="mt-3 text-center">
        {title}
      </AppText>
      {!!message && (
        <AppText tone="foregroundMuted" className="text-center">
          {message}
        </AppText>
      )}
      {action && <Button {...action} className="mt-4 min-w-48" />}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { ActionTriggerProps } from '@/components/ui/SwipeCard';
import { Touchable } from '@/components/ui/Touchable';

interface CountdownRowProps extends ActionTriggerProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  badge: BadgeProps;
  onPress: () => void;
}

/** The main row of a tracker or a birthday. The badge wraps under a title that leaves it no room. */
export function CountdownRow({
  leading,
  title,
  subtitle,
  badge,
  ...touchableProps
}: CountdownRowProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      label={`${title}, ${subtitle}, ${badge.label}`}
      className="flex-row items-center gap-3 py-3"
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <AppText variant="rowTitle" numberOfLines={3} className="max-w-full">
            {title}
          </AppText>
          <Badge {...badge} />
        </View>
        <AppText variant="metadata" tone="foregroundMuted">
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

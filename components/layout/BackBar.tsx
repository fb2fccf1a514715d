import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

interface BackBarProps {
  /** A control at the trailing edge. */
  action?: ReactNode;
}

export function BackBar({ action }: BackBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center justify-between px-2 pt-1">
      <Touchable
        label="Back"
        onPress={() => navigation.goBack()}
        className="min-h-11 flex-row items-center pr-4"
      >
        <Icon name="chevron-left" size={26} tone="foregroundSecondary" />
        <AppText variant="label" tone="foregroundSecondary">
          Back
        </AppText>
      </Touchable>
      {action}
    </View>
  );
}

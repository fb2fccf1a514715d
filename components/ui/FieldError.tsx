import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldErrorProps {
  message: string | null | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="error-outline" size={16} tone="danger" />
      <AppText variant="overline" tone="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface SectionProps {
  title: string;
  errorMessage?: string;
  children: ReactNode;
}

export function Section({ title, errorMessage, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <AppText role="heading" variant="section" tone="foregroundMuted">
        {title}
      </AppText>
      {children}
      <FieldError message={errorMessage} />
    </View>
  );
}

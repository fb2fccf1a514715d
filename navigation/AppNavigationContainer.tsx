import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

interface AppNavigationContainerProps {
  children: ReactNode;
}

export function AppNavigationContainer({ children }: AppNavigationContainerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}

import { Image } from 'expo-image';
import type { ReactElement } from 'react';

interface AppLogoProps {
  size: number;
}

export function AppLogo({ size }: AppLogoProps): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('@/assets/images/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}

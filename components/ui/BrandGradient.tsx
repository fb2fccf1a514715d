import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BRAND_GRADIENT } from '@/constants/palette';

interface BrandGradientProps {
  borderRadius: number;
}

/** Fills its parent. Render it as the parent's first child. */
export function BrandGradient({ borderRadius }: BrandGradientProps): ReactElement {
  return (
    <LinearGradient
      testID="brand-gradient"
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius, pointerEvents: 'none' }]}
    />
  );
}

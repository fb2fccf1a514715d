import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { ThemeColorName } from '@/constants/palette';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ThemeColorName;
  /** A data-driven color, which takes precedence over `tone`. */
  color?: string;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, tone = 'foreground', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}

import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ThemeColorName } from '@/constants/palette';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ThemeColorName;
  /** A data-driven color, which takes precedence over `tone`. */
  color?: string;
  ref?: Ref<Text>;
}

export function AppText({
  variant = 'body',
  tone = 'foreground',
  color,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text {...textProps} style={[TEXT_STYLES[variant], { color: color ?? colors[tone] }, style]} />
  );
}

import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { ThemeColorName } from '@/constants/palette';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

// The font is loaded at launch, so the library's component, which loads it on mount, is not needed.
const ICON_FONT_FAMILY = MaterialIcons.getFontFamily();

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
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontFamily: ICON_FONT_FAMILY, fontSize: size, color: color ?? colors[tone] }}
    >
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  );
}

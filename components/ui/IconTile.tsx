import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** A record's `color`, or a value of `EVENT_COLORS`. */
  color: string;
  size?: number;
}

export function IconTile({ icon, color, size = 38 }: IconTileProps): ReactElement {
  const { soft, text } = useTheme().getShades(color);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.29, backgroundColor: soft }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
}

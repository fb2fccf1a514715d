import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** Clamped to 0..1. */
  fraction: number;
  /** A record's `color`; the action color by default. */
  color?: string;
}

export function ProgressBar({ label, fraction, color }: ProgressBarProps): ReactElement {
  const { colors, getShades } = useTheme();
  const { solid, soft } = color ? getShades(color) : { solid: colors.action, soft: colors.border };
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full"
      style={{ backgroundColor: soft }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: solid }}
      />
    </View>
  );
}

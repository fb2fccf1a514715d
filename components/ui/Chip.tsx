import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  leading?: ReactNode;
  /** Shares its row's free width with its siblings. */
  isStretched?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel,
  leading,
  isStretched,
}: ChipProps): ReactElement {
  return (
    // The vertical padding extends the touch target of the 36-point pill to 44 points.
    <Touchable
      label={accessibilityLabel ?? label}
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx('max-w-full py-1', isStretched && 'grow')}
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border-[1.5px]',
          isStretched ? 'min-w-8 px-1' : 'min-w-11 px-3',
          isSelected ? 'border-action bg-action' : 'border-border bg-surface',
        )}
      >
        {leading && <View className="-ml-1.5">{leading}</View>}
        <AppText
          variant="chip"
          tone={isSelected ? 'onAction' : 'foregroundSecondary'}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  children: ReactNode;
}

export function ChipGroup({ children }: ChipGroupProps): ReactElement {
  return <View className="flex-row flex-wrap gap-x-1.5">{children}</View>;
}

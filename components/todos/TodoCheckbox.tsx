import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

const CHECK_ANIMATION = ZoomIn.duration(180);

interface TodoCheckboxProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function TodoCheckbox({ label, isChecked, onPress }: TodoCheckboxProps): ReactElement {
  return (
    <Touchable
      label={label}
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      className="-ml-3.5 min-h-13 justify-center self-stretch pr-3 pl-3.5"
    >
      <View
        className={clsx(
          'size-6 items-center justify-center rounded-full border-[1.5px]',
          isChecked ? 'border-success' : 'border-border-strong',
        )}
      >
        {/* A row that mounts already checked does not animate. */}
        <LayoutAnimationConfig skipEntering>
          {isChecked && (
            <Animated.View entering={CHECK_ANIMATION}>
              <View className="size-6 items-center justify-center rounded-full bg-success">
                <Icon name="check" size={16} tone="onAction" />
              </View>
            </Animated.View>
          )}
        </LayoutAnimationConfig>
      </View>
    </Touchable>
  );
}

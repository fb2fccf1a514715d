import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { EVENT_COLOR_NAMES, EVENT_COLORS } from '@/constants/palette';
import { useTheme } from '@/hooks/useTheme';
import { findNearestColorName } from '@/utils/color';

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { getShades } = useTheme();
  const selectedName = findNearestColorName(value);
  return (
    <View role="radiogroup" aria-label="Color" className="flex-row flex-wrap">
      {EVENT_COLOR_NAMES.map((name) => {
        const { solid } = getShades(EVENT_COLORS[name]);
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            label={capitalize(name)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(EVENT_COLORS[name])}
            className="h-11.5 w-[16.66%] items-center justify-center"
          >
            <View
              className="rounded-full border-2 p-0.5"
              style={{ borderColor: isSelected ? solid : 'transparent' }}
            >
              <View
                className="size-8.5 items-center justify-center rounded-full"
                style={{ backgroundColor: solid }}
              >
                {isSelected && <Icon name="check" tone="onAction" />}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

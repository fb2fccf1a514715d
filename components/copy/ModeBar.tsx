import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { FLOATING_SHADOW, ON_GRADIENT_COLOR } from '@/constants/palette';
import { useStores } from '@/hooks/useAppContext';
import { useModeActions } from '@/hooks/useCalendar';
import { useHardwareBack } from '@/hooks/useHardwareBack';

const BAR_MARGIN = 10;

interface ModeBarProps {
  title: string;
  hint: string;
  /** The buttons beside the title. */
  actions: ReactNode;
  /** A second row. */
  children?: ReactNode;
}

/** The gradient bar that floats over the calendar in copy mode and move mode. */
export function ModeBar({ title, hint, actions, children }: ModeBarProps): ReactElement {
  const { modeStore } = useStores();
  const { exitMode } = useModeActions();

  useHardwareBack(useIsFocused(), exitMode);
  useEffect(() => () => modeStore.setState({ barInset: 0 }), [modeStore]);

  return (
    <View
      className="absolute gap-2 rounded-card p-2.5"
      style={{
        left: BAR_MARGIN,
        right: BAR_MARGIN,
        bottom: BAR_MARGIN,
        boxShadow: FLOATING_SHADOW,
      }}
      onLayout={({ nativeEvent }) =>
        modeStore.setState({ barInset: nativeEvent.layout.height + BAR_MARGIN })
      }
    >
      <BrandGradient borderRadius={16} />
      <View className="flex-row items-center gap-2">
        <View accessible aria-live="polite" className="flex-1 pl-1.5">
          <AppText
            variant="rowTitle"
            color={ON_GRADIENT_COLOR}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
          <AppText
            variant="metadata"
            color={ON_GRADIENT_COLOR}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {hint}
          </AppText>
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW, ON_GRADIENT_COLOR } from '@/constants/palette';
import { useStores } from '@/hooks/useAppContext';
import { useModeActions } from '@/hooks/useCalendar';
import { useHardwareBack } from '@/hooks/useHardwareBack';

const BAR_MARGIN = 10;
const TEXT_PROPS = { color: ON_GRADIENT_COLOR, numberOfLines: 2, maxFontSizeMultiplier: 1.3 };

interface ModeBarProps {
  title: string;
  hint: string;
  /** Makes the title a button. */
  titleAction?: { label: string; onPress: () => void };
  /** The buttons beside the title. */
  actions: ReactNode;
  /** A second row. */
  children?: ReactNode;
}

/** The gradient bar that floats over the calendar in copy mode and move mode. */
export function ModeBar({
  title,
  hint,
  titleAction,
  actions,
  children,
}: ModeBarProps): ReactElement {
  const { modeStore } = useStores();
  const { exitMode } = useModeActions();

  useHardwareBack(useIsFocused(), exitMode);
  useEffect(() => () => modeStore.setState({ barInset: 0 }), [modeStore]);

  const heading = (
    <>
      <View className="flex-row items-center gap-1.5">
        <AppText variant="rowTitle" className="shrink" {...TEXT_PROPS}>
          {title}
        </AppText>
        {titleAction && <Icon name="arrow-drop-down-circle" size={18} color={ON_GRADIENT_COLOR} />}
      </View>
      <AppText variant="metadata" {...TEXT_PROPS}>
        {hint}
      </AppText>
    </>
  );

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
        {titleAction ? (
          <Touchable
            label={`${titleAction.label}, ${title}, ${hint}`}
            aria-live="polite"
            onPress={titleAction.onPress}
            className="min-h-11 flex-1 justify-center pl-1.5"
          >
            {heading}
          </Touchable>
        ) : (
          <View accessible aria-live="polite" className="flex-1 pl-1.5">
            {heading}
          </View>
        )}
        {actions}
      </View>
      {children}
    </View>
  );
}

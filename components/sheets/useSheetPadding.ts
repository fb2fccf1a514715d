import type { ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/constants/layout';

/** Returns the padding that keeps a sheet's content clear of the screen's edges. */
export function useSheetPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING + (isKeyboardVisible ? 0 : insets.bottom),
  };
}

import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/components/app/KeyboardHeightProvider';
import { SCREEN_PADDING } from '@/constants/layout';

/** Returns the padding that keeps a sheet's content clear of the screen's edges. */
export function useSheetPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  return {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING + (isKeyboardVisible ? 0 : insets.bottom),
  };
}

import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SCREEN_PADDING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { FLOATING_SHADOW, THEME_COLORS } from '@/constants/palette';
import { useStores } from '@/hooks/useAppContext';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import { findTopSheet } from '@/stores/overlayStore';

import { useKeyboardHeight } from './KeyboardHeightProvider';

const TOAST_TIMEOUT_MS = 6000;
/** Undo is the last element that a screen reader reaches. */
const SCREEN_READER_UNDO_TIMEOUT_MS = 60_000;
const TONE_ICONS = { success: 'check-circle', info: 'info', error: 'error' } as const;

export function ToastHost(): ReactElement | null {
  const { toastStore, modeStore, overlayStore } = useStores();
  const toast = useStore(toastStore, (state) => state.toast);
  const modeBarInset = useStore(modeStore, (state) => state.barInset);
  const hasOpenSheet = useStore(overlayStore, (state) => findTopSheet(state) !== undefined);
  const { hideToast } = useToast();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const inverseColors = THEME_COLORS[useTheme().scheme === 'dark' ? 'light' : 'dark'];

  useEffect(() => {
    if (!toast) return;
    const timeoutMs =
      isScreenReaderEnabled && toast.onUndo ? SCREEN_READER_UNDO_TIMEOUT_MS : TOAST_TIMEOUT_MS;
    const timer = setTimeout(hideToast, timeoutMs);
    return () => clearTimeout(timer);
  }, [toast, isScreenReaderEnabled, hideToast]);

  useEffect(() => {
    if (toast && isScreenReaderEnabled)
      AccessibilityInfo.announceForAccessibilityWithOptions(toast.message, { queue: true });
  }, [toast, isScreenReaderEnabled]);

  // Over a tall sheet, the Undo of an earlier change would cover the sheet's close button.
  useEffect(() => {
    return overlayStore.subscribe(({ sheets }, previousState) => {
      const hasNewSheet = sheets.length > previousState.sheets.length;
      if (hasNewSheet && toastStore.getState().toast?.onUndo) hideToast();
    });
  }, [overlayStore, toastStore, hideToast]);

  if (!toast) return null;
  const { message, tone, onUndo } = toast;
  const bottom = Math.max(insets.bottom, keyboardHeight) + TAB_BAR_HEIGHT + 12 + modeBarInset;

  // A sheet's buttons are at the bottom.
  const verticalPosition = hasOpenSheet ? { top: insets.top + 8 } : { bottom };

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={{
        position: 'absolute',
        left: SCREEN_PADDING,
        right: SCREEN_PADDING,
        ...verticalPosition,
      }}
    >
      <View
        testID="toast"
        className="min-h-12 flex-row items-center gap-2.5 rounded-card px-4"
        style={{ backgroundColor: inverseColors.background, boxShadow: FLOATING_SHADOW }}
      >
        <Icon
          name={TONE_ICONS[tone]}
          size={18}
          color={tone === 'error' ? inverseColors.danger : inverseColors.foreground}
        />
        <AppText
          variant="label"
          color={inverseColors.foreground}
          numberOfLines={4}
          className="flex-1 py-3"
        >
          {message}
        </AppText>
        {onUndo && (
          <Touchable
            label="Undo"
            onPress={() => onUndo()}
            className="-mr-4 min-h-12 justify-center px-4"
          >
            <AppText variant="rowTitle" color={inverseColors.action}>
              Undo
            </AppText>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/components/app/KeyboardHeightProvider';
import { BACKDROP_COLOR } from '@/constants/palette';
import { useStores } from '@/hooks/useAppContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSheet } from '@/hooks/useSheet';
import { useTheme } from '@/hooks/useTheme';
import type { SheetEntry } from '@/stores/overlayStore';

import { DateTimeSheet } from './DateTimeSheet';
import { SLIDE_ANIMATION } from './sheetAnimation';

const TOP_MARGIN = 12;

interface SheetLayerProps {
  sheet: SheetEntry;
  isTop: boolean;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-border-strong/60" />
    </View>
  );
}

/** One sheet with its backdrop. It sits above the keyboard. */
export function SheetLayer({ sheet, isTop }: SheetLayerProps): ReactElement {
  const { id, content, isOpen } = sheet;
  const { overlayStore } = useStores();
  const { closeSheet } = useSheet();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const availableHeight = useWindowDimensions().height - insets.top - keyboardHeight;
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useHardwareBack(isTop, closeSheet);

  useEffect(() => {
    if (isOpen) return;
    sheetRef.current?.forceClose();
    // A timer, because the library reports no close for a sheet that has not been measured yet.
    const timer = setTimeout(
      () => overlayStore.getState().removeSheet(id),
      SLIDE_ANIMATION.duration,
    );
    return () => clearTimeout(timer);
  }, [isOpen, id, overlayStore]);

  return (
    <View
      collapsable={false}
      aria-hidden={!isTop}
      onAccessibilityEscape={() => closeSheet()}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: BACKDROP_COLOR }, backdropStyle]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="sheet-backdrop"
          className="flex-1"
          onPress={() => closeSheet()}
        />
        {/* Continues the sheet behind a translucent or sliding keyboard. */}
        <View className="bg-background" style={{ height: keyboardHeight }} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // By default the sheet is one accessibility element, which hides its content on iOS.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        // On iOS the sheet's pan activates before that of the picker's wheel.
        enableContentPanningGesture={content.type !== DateTimeSheet}
        activeOffsetY={[-8, 8]}
        failOffsetX={[-12, 12]}
        animatedIndex={animatedIndex}
        animationConfigs={SLIDE_ANIMATION}
        topInset={insets.top}
        bottomInset={keyboardHeight}
        // The margin is not part of `topInset`, which would put a tall sheet at position 0. On a
        // phone, the library ignores a move to that position when the keyboard resizes the container.
        maxDynamicContentSize={availableHeight - TOP_MARGIN}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={{
          backgroundColor: colors.background,
          borderTopLeftRadius: 24,
          borderTopRightRadius: 24,
          boxShadow: `0 -1px 0 ${colors.border}`,
        }}
        onClose={() => closeSheet()}
      >
        {content}
      </BottomSheet>
    </View>
  );
}

import { type RefObject, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useAppContext';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import { SheetIdContext } from '@/hooks/useSheet';
import { findTopSheet } from '@/stores/overlayStore';

import { SLIDE_ANIMATION } from './sheetAnimation';

/**
 * Returns a ref whose text takes the screen reader's focus whenever the sheet becomes the top one.
 * The system moves the focus only for a native modal.
 */
export function useSheetFocus(): RefObject<Text | null> {
  const sheetId = useContext(SheetIdContext);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const shouldFocus = useStore(
    useStores().overlayStore,
    (state) => isScreenReaderEnabled && findTopSheet(state)?.id === sheetId,
  );
  const textRef = useRef<Text>(null);

  useEffect(() => {
    if (!shouldFocus) return;
    const timer = setTimeout(() => {
      if (textRef.current) AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
    }, SLIDE_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [shouldFocus]);

  return textRef;
}

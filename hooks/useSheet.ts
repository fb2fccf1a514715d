import { createContext, useContext } from 'react';
import { Keyboard } from 'react-native';

import type { OverlayState } from '@/stores/overlayStore';

import { useStores } from './useAppContext';

export const SheetIdContext = createContext<number | null>(null);

interface SheetControls {
  openSheet: OverlayState['openSheet'];
  /** Closes the sheet that contains the calling component, then runs `action` at most once. */
  closeSheet: (action?: () => void) => void;
}

export function useSheet(): SheetControls {
  const sheetId = useContext(SheetIdContext);
  const { openSheet, closeSheet } = useStores().overlayStore.getState();
  return {
    openSheet: (content, onClose) => {
      Keyboard.dismiss();
      openSheet(content, onClose);
    },
    closeSheet: (action) => (sheetId === null ? action?.() : closeSheet(sheetId, action)),
  };
}

import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SheetEntry {
  id: number;
  content: ReactElement;
  /** False while the sheet slides out. */
  isOpen: boolean;
  onClose?: () => void;
}

export interface OverlayState {
  isMenuOpen: boolean;
  /** From bottom to top. */
  sheets: readonly SheetEntry[];
  setMenuOpen: (isMenuOpen: boolean) => void;
  /** Opens `content` above any open sheet. `onClose` runs once, however the sheet closes. */
  openSheet: (content: ReactElement, onClose?: () => void) => void;
  /** Closes the sheet and runs `action`. Does nothing for a closed sheet, so a double tap acts once. */
  closeSheet: (sheetId: number, action?: () => void) => void;
  removeSheet: (sheetId: number) => void;
}

export function findTopSheet({ sheets }: OverlayState): SheetEntry | undefined {
  return sheets.findLast((sheet) => sheet.isOpen);
}

export function createOverlayStore(): StoreApi<OverlayState> {
  let nextSheetId = 1;

  return createStore<OverlayState>((set, get) => ({
    isMenuOpen: false,
    sheets: [],
    setMenuOpen: (isMenuOpen) => set({ isMenuOpen }),
    openSheet: (content, onClose) => {
      // A double tap on the control that opens a sheet must not stack two of them.
      const topSheet = findTopSheet(get());
      if (topSheet?.content.type === content.type) get().closeSheet(topSheet.id);
      set({ sheets: [...get().sheets, { id: nextSheetId++, content, isOpen: true, onClose }] });
    },
    closeSheet: (sheetId, action) => {
      const { sheets } = get();
      const openSheet = sheets.find((sheet) => sheet.id === sheetId && sheet.isOpen);
      if (!openSheet) return;
      set({
        sheets: sheets.map((sheet) => (sheet === openSheet ? { ...sheet, isOpen: false } : sheet)),
      });
      action?.();
      openSheet.onClose?.();
    },
    removeSheet: (sheetId) => set({ sheets: get().sheets.filter((sheet) => sheet.id !== sheetId) }),
  }));
}

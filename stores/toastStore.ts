import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastOptions {
  message: string;
  tone: 'success' | 'info' | 'error';
  onUndo?: () => void;
}

export interface ToastState {
  toast: ToastOptions | null;
  /** Replaces the current toast. */
  showToast: (toast: ToastOptions) => void;
  hideToast: () => void;
  /** Hides the current toast only if it offers an undo. */
  hideUndoToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
    hideUndoToast: () => set((state) => (state.toast?.onUndo ? { toast: null } : state)),
  }));
}

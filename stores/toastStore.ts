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
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}

import type { ToastState } from '@/stores/toastStore';

import { useStores } from './useAppContext';

/** For messages without undo; `commitChanges` shows the undo toast. */
export function useToast(): Pick<ToastState, 'showToast' | 'hideToast'> {
  const { showToast, hideToast } = useStores().toastStore.getState();
  return { showToast, hideToast };
}

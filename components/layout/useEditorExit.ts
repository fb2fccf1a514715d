import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useDialogs } from '@/components/sheets/useDialogs';

export const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: "What you changed here won't be saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before the screen is left with unsaved changes. Returns a function that runs an action,
 * one at a time, and leaves without asking when the action resolves to true.
 */
export function useEditorExit(
  hasChanges: boolean,
): (action: () => Promise<boolean>) => Promise<void> {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const [isFinished, setIsFinished] = useState(false);
  const isBusyRef = useRef(false);

  usePreventRemove(hasChanges && !isFinished, async ({ data }) => {
    const isConfirmed = await confirmAction(DISCARD_CONFIRMATION);
    if (isConfirmed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return async (action) => {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    const isSuccessful = await action();
    isBusyRef.current = isSuccessful;
    setIsFinished(isSuccessful);
  };
}

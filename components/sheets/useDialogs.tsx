import { useSheet } from '@/hooks/useSheet';

import { ActionSheet, type ActionSheetProps, type SheetAction } from './ActionSheet';
import { type ConfirmationOptions, ConfirmationSheet } from './ConfirmationSheet';

interface ChoiceOptions<Value> extends Omit<ActionSheetProps, 'actions'> {
  options: readonly (Omit<SheetAction, 'onPress'> & { value: Value })[];
}

interface Dialogs {
  /** Resolves to false when the user cancels or dismisses the sheet. */
  confirmAction: (options: ConfirmationOptions) => Promise<boolean>;
  /** Resolves to `undefined` when the user dismisses the sheet. */
  chooseOption: <Value>(options: ChoiceOptions<Value>) => Promise<Value | undefined>;
  showActions: (props: ActionSheetProps) => void;
}

export function useDialogs(): Dialogs {
  const { openSheet } = useSheet();
  return {
    confirmAction: (options) =>
      new Promise((resolve) => {
        openSheet(<ConfirmationSheet {...options} onConfirm={() => resolve(true)} />, () =>
          resolve(false),
        );
      }),
    chooseOption: ({ options, ...headerProps }) =>
      new Promise((resolve) => {
        const actions = options.map(({ value, ...action }) => ({
          ...action,
          onPress: () => resolve(value),
        }));
        openSheet(<ActionSheet {...headerProps} actions={actions} />, () => resolve(undefined));
      }),
    showActions: (props) => openSheet(<ActionSheet {...props} />),
  };
}

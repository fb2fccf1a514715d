import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useSheet } from '@/hooks/useSheet';

import { Sheet } from './Sheet';

export interface ConfirmationOptions {
  title: string;
  /** The consequence, in one sentence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'danger' | 'primary';
}

interface ConfirmationSheetProps extends ConfirmationOptions {
  onConfirm: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmVariant = 'danger',
  onConfirm,
}: ConfirmationSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  return (
    <Sheet title={title}>
      <AppText tone="foregroundSecondary" className="-mt-2">
        {message}
      </AppText>
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          onPress={() => closeSheet(onConfirm)}
        />
        <Button label={cancelLabel} variant="neutral" onPress={closeSheet} />
      </View>
    </Sheet>
  );
}

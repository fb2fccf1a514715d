import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useServices } from '@/hooks/useAppContext';
import { usePermission } from '@/hooks/usePermission';
import { useToast } from '@/hooks/useToast';
import type { ContactBirthday } from '@/types/mediaServices.types';

import { useContactImport } from './useContactImport';

interface ContactImportButtonProps {
  onImport: (birthday: ContactBirthday | null) => void;
}

/** Fills the surrounding client form from a contact. Hidden while contacts access is denied. */
export function ContactImportButton({ onImport }: ContactImportButtonProps): ReactElement | null {
  const { contactPicker } = useServices();
  const { isDenied, requestAccess } = usePermission(contactPicker.permission);
  const { showToast } = useToast();
  const importContact = useContactImport(onImport);
  const [status, setStatus] = useState<'idle' | 'importing' | 'failed'>('idle');

  async function handlePress(): Promise<void> {
    Keyboard.dismiss();
    setStatus('importing');
    try {
      if (await requestAccess()) await importContact();
      else
        showToast({
          message: "To import, allow contacts access in your phone's settings",
          tone: 'info',
        });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  if (isDenied) return null;
  return (
    <View className="gap-3">
      <Button
        label="Import from contacts"
        icon="contacts"
        variant="tinted"
        size="compact"
        disabled={status === 'importing'}
        onPress={handlePress}
      />
      {/* With limited access, the iOS picker also lists contacts that the app cannot read. */}
      {status === 'failed' && (
        <PermissionNotice
          icon="error-outline"
          message="Couldn't import that contact. Try again, or check in Settings that Dittoday can see it."
        />
      )}
    </View>
  );
}

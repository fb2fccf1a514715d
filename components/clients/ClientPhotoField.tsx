import compact from 'lodash/compact';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { SheetAction } from '@/components/sheets/ActionSheet';
import { useDialogs } from '@/components/sheets/useDialogs';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/useAppContext';
import { usePermission } from '@/hooks/usePermission';
import type { Client } from '@/types/client.types';

import { ClientAvatar } from './ClientAvatar';

const DENIAL_NOTICES = {
  camera: { icon: 'no-photography', message: 'Allow camera access in Settings to take a photo.' },
  gallery: { icon: 'hide-image', message: 'Allow photo access in Settings to choose a photo.' },
} as const;

type SourceName = keyof typeof DENIAL_NOTICES;

/** Edits `photoUri` of the surrounding client form. */
export function ClientPhotoField(): ReactElement {
  const services = useServices();
  const { showActions } = useDialogs();
  const permissions = {
    camera: usePermission(services.camera.permission),
    gallery: usePermission(services.gallery.permission),
  };
  const [id, name] = useWatch<Client, ['id', 'name']>({ name: ['id', 'name'] });
  const { field: photoUri } = useController<Client, 'photoUri'>({ name: 'photoUri' });
  const [lastSourceName, setLastSourceName] = useState<SourceName | null>(null);
  const [status, setStatus] = useState<'idle' | 'picking' | 'failed'>('idle');
  const label = photoUri.value ? 'Change photo' : 'Add photo';

  async function storePickedPhoto(sourceName: SourceName): Promise<void> {
    if (!(await permissions[sourceName].requestAccess())) return;
    const bytes = await services[sourceName].pickPhoto();
    if (bytes) photoUri.onChange(await services.mediaFiles.writeFile(bytes, 'jpg'));
  }

  function pickPhoto(sourceName: SourceName): void {
    setLastSourceName(sourceName);
    setStatus('picking');
    storePickedPhoto(sourceName).then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  function showPhotoActions(): void {
    showActions({
      title: 'Photo',
      actions: compact<SheetAction>([
        { label: 'Take photo', icon: 'photo-camera', onPress: () => pickPhoto('camera') },
        {
          label: 'Choose from gallery',
          icon: 'photo-library',
          onPress: () => pickPhoto('gallery'),
        },
        photoUri.value !== null && {
          label: 'Remove photo',
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => photoUri.onChange(null),
        },
      ]),
    });
  }

  return (
    <View className="gap-3">
      <Touchable
        label={label}
        disabled={status === 'picking'}
        onPress={showPhotoActions}
        className="items-center gap-2 self-center"
      >
        <View>
          <ClientAvatar client={{ id, name, photoUri: photoUri.value }} size={84} />
          <View className="absolute -right-1 -bottom-1 size-8 items-center justify-center rounded-full border-[3px] border-background bg-action">
            <Icon name="photo-camera" size={15} tone="onAction" />
          </View>
        </View>
        <AppText variant="chip" tone="action">
          {status === 'picking' ? 'Adding photo…' : label}
        </AppText>
      </Touchable>
      {lastSourceName && permissions[lastSourceName].isDenied && (
        <PermissionNotice {...DENIAL_NOTICES[lastSourceName]} />
      )}
      {status === 'failed' && (
        <Notice
          tone="danger"
          icon="error-outline"
          message="Couldn't add that photo. Try again or use another one."
        />
      )}
    </View>
  );
}

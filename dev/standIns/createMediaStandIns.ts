import type { PreviewOptions } from '@/dev/previewOptions';
import type { MediaServices } from '@/types/mediaServices.types';

import { createBrowserPlayer, startToneRecording } from './browserAudio';
import { pickBrowserContact } from './browserContacts';
import { pickBrowserPhoto } from './browserPhotos';
import { createMediaFilesStandIn } from './createMediaFilesStandIn';
import { createPermissionStandIn } from './createPermissionStandIn';

export function createMediaStandIns(options: PreviewOptions): MediaServices {
  return {
    mediaFiles: createMediaFilesStandIn(),
    camera: { permission: createPermissionStandIn('camera', options), pickPhoto: pickBrowserPhoto },
    gallery: {
      permission: createPermissionStandIn('photos', options),
      pickPhoto: pickBrowserPhoto,
    },
    contactPicker: {
      permission: createPermissionStandIn('contacts', options),
      pickContact: pickBrowserContact,
    },
    voiceRecorder: {
      permission: createPermissionStandIn('microphone', options),
      startRecording: startToneRecording,
    },
    createVoicePlayer: createBrowserPlayer,
    phoneLinks: {
      openDialer: async (phoneNumber) => window.alert(`On a phone, this calls ${phoneNumber}.`),
      openMessages: async (phoneNumber) =>
        window.alert(`On a phone, this starts a message to ${phoneNumber}.`),
    },
  };
}

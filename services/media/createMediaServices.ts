import type { MediaServices } from '@/types/mediaServices.types';

import { contactPicker } from './contactPicker.service';
import { mediaFiles } from './mediaFiles.service';
import { phoneLinks } from './phoneLinks.service';
import { camera, gallery } from './photoSources.service';
import { createVoicePlayer } from './voicePlayer.service';
import { voiceRecorder } from './voiceRecorder.service';

export function createMediaServices(): MediaServices {
  return {
    mediaFiles,
    camera,
    gallery,
    contactPicker,
    voiceRecorder,
    createVoicePlayer,
    phoneLinks,
  };
}

// TODO: implement.
import type { PreviewOptions } from '@/dev/previewOptions';
import type { MediaServices } from '@/types/mediaServices.types';

export function createMediaStandIns(_options: PreviewOptions): MediaServices {
  return {};
}

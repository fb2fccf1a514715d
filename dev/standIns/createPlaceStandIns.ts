// TODO: implement.
import type { PreviewOptions } from '@/dev/previewOptions';
import type { PlaceServices } from '@/types/placeServices.types';

export function createPlaceStandIns(_options: PreviewOptions): PlaceServices {
  return {};
}

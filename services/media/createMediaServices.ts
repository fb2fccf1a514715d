// TODO: implement.
import type { MediaServices } from '@/types/mediaServices.types';

export function createMediaServices(): MediaServices {
  return {};
}

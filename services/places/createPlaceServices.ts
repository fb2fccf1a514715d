// TODO: implement.
import type { PlaceServices } from '@/types/placeServices.types';

export function createPlaceServices(): PlaceServices {
  return {};
}

import type { Place, PlaceSearch } from '@/types/placeServices.types';

const FIXED_PLACES: Place[] = [
  {
    name: 'Linden Studio',
    lat: 52.5171,
    lng: 13.3947,
    address: '12 Linden Street, Berlin, Germany',
  },
  { name: 'Riverside Pool', lat: 52.4981, lng: 13.4531, address: '4 Quay Road, Berlin, Germany' },
  {
    name: 'Central Library',
    lat: 52.3989,
    lng: 13.0657,
    address: '47 Canal Street, Potsdam, Germany',
  },
];

/** Returns the same places for every query. */
export const fixedPlaceSearch: PlaceSearch = {
  coverage: 'addresses',
  search: async () => FIXED_PLACES,
};

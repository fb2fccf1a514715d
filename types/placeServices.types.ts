// TODO: implement.
export type PlaceServices = object;

// TODO: implement.
export type MediaServices = object;

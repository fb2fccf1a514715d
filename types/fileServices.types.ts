// TODO: implement.
export type FileServices = object;

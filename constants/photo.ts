/** The longer side of a stored photo, in pixels. */
export const MAX_PHOTO_SIZE = 512;
export const PHOTO_JPEG_QUALITY = 0.8;

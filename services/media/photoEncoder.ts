import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_SIZE, PHOTO_JPEG_QUALITY } from '@/constants/photo';

import { consumeTemporaryFile } from './temporaryFile';

/** Returns the image as a JPEG whose longer side is at most `MAX_PHOTO_SIZE`. */
export async function encodePhoto(imageUrl: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(imageUrl);
  const sourceImage = await context.renderAsync();
  const { width, height } = sourceImage;
  if (Math.max(width, height) > MAX_PHOTO_SIZE)
    context.resize(width >= height ? { width: MAX_PHOTO_SIZE } : { height: MAX_PHOTO_SIZE });

  const resizedImage = await context.renderAsync();
  const { uri } = await resizedImage.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_JPEG_QUALITY,
  });
  // A camera bitmap takes tens of megabytes, which otherwise wait for garbage collection.
  for (const sharedObject of [context, sourceImage, resizedImage]) sharedObject.release();
  return consumeTemporaryFile(uri);
}

/** Encodes a cache file that a native module wrote, and deletes the file. */
export function encodeTemporaryPhoto(fileUrl: string): Promise<Uint8Array> {
  return encodePhoto(fileUrl).finally(() => new File(fileUrl).delete());
}

import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { createExpoPermission } from '@/services/core/expoPermission';
import type { Permission } from '@/types/device.types';
import type { PhotoSource } from '@/types/mediaServices.types';

import { encodeTemporaryPhoto } from './photoEncoder';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  allowsEditing: true,
  aspect: [1, 1],
};

/** Android's photo picker needs no permission, and the manifest blocks the one that Expo requests. */
const ANDROID_GALLERY_PERMISSION: Permission = {
  getStatus: async () => 'granted',
  requestAccess: async () => 'granted',
};

async function encodePickedPhoto({
  assets,
}: ImagePicker.ImagePickerResult): Promise<Uint8Array | null> {
  const pickedUrl = assets?.[0]?.uri;
  if (!pickedUrl) return null;
  // The picker returns its own copy in the cache directory, never the user's original.
  return encodeTemporaryPhoto(pickedUrl);
}

export const camera: PhotoSource = {
  permission: createExpoPermission(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  ),
  pickPhoto: () => ImagePicker.launchCameraAsync(PICKER_OPTIONS).then(encodePickedPhoto),
};

export const gallery: PhotoSource = {
  permission:
    Platform.OS === 'android'
      ? ANDROID_GALLERY_PERMISSION
      : createExpoPermission(
          ImagePicker.getMediaLibraryPermissionsAsync,
          ImagePicker.requestMediaLibraryPermissionsAsync,
        ),
  pickPhoto: () => ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS).then(encodePickedPhoto),
};

import * as Location from 'expo-location';

import { createExpoPermission } from '@/services/core/expoPermission';
import type { Geolocation } from '@/types/placeServices.types';

export const geolocation: Geolocation = {
  permission: createExpoPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  async getCurrentPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android's dialog asks the user to share location data with Google.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

import type { Clock, DateTimePicker, Device, HapticType } from './device.types';
import type { FileServices } from './fileServices.types';
import type { MediaServices } from './mediaServices.types';
import type { PlaceServices } from './placeServices.types';
import type { ReminderServices } from './reminderServices.types';
import type { Repository } from './repository.types';

export interface CoreServices {
  repository: Repository;
  clock: Clock;
  device: Device;
  createId(): string;
  playHaptic(type: HapticType): void;
}

/** Everything that the app needs from the device. An entry passes it to `createApp`. */
export interface Services
  extends CoreServices, FileServices, MediaServices, PlaceServices, ReminderServices {
  dateTimePicker: DateTimePicker;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createPagedRepository } from '@/services/storage/repository.service';
import type { CoreServices } from '@/types/services.types';

import { device } from './device.service';
import { playHaptic } from './haptics.service';

export function createCoreServices(): CoreServices {
  return {
    repository: createPagedRepository(AsyncStorage),
    clock: { getNow: () => new Date() },
    device,
    createId: randomUUID,
    playHaptic,
  };
}

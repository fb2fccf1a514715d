import { createFileFakes } from './createFileFakes';
import { createMediaFakes } from './createMediaFakes';
import { createMemoryRepository } from './createMemoryRepository';
import { createPlaceFakes } from './createPlaceFakes';
import { createReminderFakes } from './createReminderFakes';

let idCount = 0;

/** Returns `Services` for tests. `records` may hold any subset of the collections and settings. */
export function createFakeServices(records?) {
  return {
    repository: createMemoryRepository(records),
    clock: { getNow: () => new Date() },
    createId: () => `id-${++idCount}`,
    playHaptic: jest.fn(),
    device: {
      getLocaleSettings: () => ({ weekStart: 1, clock: '24', currency: 'USD' }),
      getTimeZone: jest.fn(() => Intl.DateTimeFormat().resolvedOptions().timeZone),
      isScreenReaderEnabled: jest.fn(async () => false),
      openSystemSettings: jest.fn(async () => {}),
      reloadApp: jest.fn(async () => {}),
    },
    dateTimePicker: { presentation: 'dialog', openDialog: jest.fn(async () => null) },
    ...createFileFakes(),
    ...createMediaFakes(),
    ...createPlaceFakes(),
    ...createReminderFakes(),
  };
}

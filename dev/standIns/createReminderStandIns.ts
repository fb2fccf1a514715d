// TODO: implement.
import type { PreviewOptions } from '@/dev/previewOptions';
import type { ReminderServices } from '@/types/reminderServices.types';

export function createReminderStandIns(_options: PreviewOptions): ReminderServices {
  return {};
}

import type { FileServices } from '@/types/fileServices.types';

import { disk } from './disk.service';
import { filePicker } from './filePicker.service';
import { fileSharing } from './fileSharing.service';
import { snapshotFiles } from './snapshotFiles.service';

export function createFileServices(): FileServices {
  return { filePicker, fileSharing, snapshotFiles, disk };
}

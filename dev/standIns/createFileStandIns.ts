// TODO: implement.
import type { PreviewOptions } from '@/dev/previewOptions';
import type { FileServices } from '@/types/fileServices.types';

export function createFileStandIns(_options: PreviewOptions): FileServices {
  return {};
}

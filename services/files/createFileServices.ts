// TODO: implement.
import type { FileServices } from '@/types/fileServices.types';

export function createFileServices(): FileServices {
  return {};
}

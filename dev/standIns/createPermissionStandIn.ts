import type { PreviewOptions } from '@/dev/previewOptions';
import type { Permission } from '@/types/device.types';

/** Granted, unless the `deny` query parameter lists `name`. */
export function createPermissionStandIn(
  name: string,
  { deniedPermissions }: PreviewOptions,
): Permission {
  const status = deniedPermissions.includes(name) ? 'denied' : 'granted';
  return { getStatus: async () => status, requestAccess: async () => status };
}

import type { Permission, PermissionStatus } from '@/types/device.types';

type PermissionCall = () => Promise<{ status: `${PermissionStatus}` }>;

/** Adapts the pair of permission functions that an Expo module exports. */
export function createExpoPermission(
  getPermission: PermissionCall,
  requestPermission: PermissionCall,
): Permission {
  return {
    getStatus: async () => (await getPermission()).status,
    requestAccess: async () => (await requestPermission()).status,
  };
}

import { useEffect, useState } from 'react';

import type { Permission, PermissionStatus } from '@/types/device.types';

import { useAppStateListener } from './useAppStateListener';

interface PermissionControls {
  isDenied: boolean;
  /** Resolves to true when access is granted. */
  requestAccess: () => Promise<boolean>;
}

/** After a failed read, the feature stays available and asks on first use. */
function readStatus(permission: Permission): Promise<PermissionStatus> {
  return permission.getStatus().catch(() => 'undetermined');
}

/** Tracks `permission` without prompting, and reads it again when the user returns from Settings. */
export function usePermission(permission: Permission): PermissionControls {
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    readStatus(permission).then(setStatus);
  }, [permission]);
  useAppStateListener('active', () => readStatus(permission).then(setStatus));

  async function requestAccess(): Promise<boolean> {
    const nextStatus = await permission.requestAccess().catch(() => 'denied' as const);
    setStatus(nextStatus);
    return nextStatus === 'granted';
  }

  return { isDenied: status === 'denied', requestAccess };
}

import { useEffect, useState } from 'react';

import type { Permission, PermissionStatus } from '@/types/device.types';

import { useAppStateListener } from './useAppStateListener';

export interface PermissionControls {
  isDenied: boolean;
  /** Resolves to true when access is granted. */
  requestAccess: () => Promise<boolean>;
}

/** Tracks `permission` without prompting, and reads it again when the user returns from Settings. */
export function usePermission(permission: Permission): PermissionControls {
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    permission.getStatus().then(setStatus);
  }, [permission]);
  useAppStateListener('active', () => permission.getStatus().then(setStatus));

  async function requestAccess(): Promise<boolean> {
    const nextStatus = await permission.requestAccess();
    setStatus(nextStatus);
    return nextStatus === 'granted';
  }

  return { isDenied: status === 'denied', requestAccess };
}

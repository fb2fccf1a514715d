import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useAppContext';

import { Notice, type NoticeProps } from './Notice';

/** Explains a denied permission and offers the system settings. */
export function PermissionNotice({
  message,
  icon,
}: Pick<NoticeProps, 'message' | 'icon'>): ReactElement {
  const { device } = useServices();
  return (
    <Notice
      message={message}
      icon={icon}
      tone="warning"
      action={{ label: 'Open settings', onPress: device.openSystemSettings }}
    />
  );
}

import type { ReactElement } from 'react';

import { PermissionNotice } from '@/components/ui/PermissionNotice';

export function NotificationsDeniedNotice(): ReactElement {
  return (
    <PermissionNotice
      icon="notifications-off"
      message="Notifications are off for Dittoday, so reminders won't appear."
    />
  );
}

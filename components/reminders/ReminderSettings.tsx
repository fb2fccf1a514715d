import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CardGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DAY_REMINDER_TIME } from '@/domain/reminders/reminderLead';
import { useServices } from '@/hooks/useAppContext';
import { usePermission } from '@/hooks/usePermission';
import { usePlannerActions, useSetting } from '@/hooks/usePlanner';
import { formatTime } from '@/utils/dateFormat';

import { NotificationsDeniedNotice } from './NotificationsDeniedNotice';

/** The "Reminders" section of Settings. */
export function ReminderSettings(): ReactElement {
  const { notifications } = useServices();
  const { isDenied, requestAccess } = usePermission(notifications.permission);
  const { commitChanges } = usePlannerActions();
  const trackerReminders = useSetting('trackerReminders');
  const birthdayReminders = useSetting('birthdayReminders');
  const timeText = `On the day at ${formatTime(DAY_REMINDER_TIME, useSetting('clock'))}`;

  function setReminders(key: 'trackerReminders' | 'birthdayReminders', isEnabled: boolean): void {
    commitChanges({ settings: { [key]: isEnabled } });
    if (isEnabled) requestAccess();
  }

  return (
    <Section title="Reminders">
      <CardGroup>
        <SwitchRow
          title="Tracker reminders"
          subtitle={timeText}
          value={trackerReminders}
          onChange={(isEnabled) => setReminders('trackerReminders', isEnabled)}
        />
        <SwitchRow
          title="Birthday reminders"
          subtitle={timeText}
          value={birthdayReminders}
          onChange={(isEnabled) => setReminders('birthdayReminders', isEnabled)}
        />
      </CardGroup>
      {isDenied && <NotificationsDeniedNotice />}
      <AppText variant="metadata" tone="foregroundMuted">
        {`Set an event's reminder in the event or its template. Your phone holds the next ${notifications.maxPendingCount} reminders, and opening Dittoday adds the later ones.`}
      </AppText>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDialogs } from '@/components/sheets/useDialogs';
import { Row } from '@/components/ui/Row';
import {
  formatReminderLead,
  getEffectiveLead,
  MINUTES_PER_WEEK,
} from '@/domain/reminders/reminderLead';
import { useServices } from '@/hooks/useAppContext';
import { usePermission } from '@/hooks/usePermission';
import { useSetting } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import { MINUTES_PER_DAY } from '@/utils/localTime';

import { CustomLeadSheet } from './CustomLeadSheet';
import { NotificationsDeniedNotice } from './NotificationsDeniedNotice';

const TIMED_PRESETS = [null, 0, 5, 15, 30, 60, 120, MINUTES_PER_DAY];
const ALL_DAY_PRESETS = [null, 0, MINUTES_PER_DAY, 2 * MINUTES_PER_DAY, MINUTES_PER_WEEK];

interface ReminderFieldProps {
  value: number | null;
  isAllDay: boolean;
  onChange: (reminderLeadMin: number | null) => void;
}

/** A row of a `CardGroup`, titled "Reminder". */
export function ReminderField({ value, isAllDay, onChange }: ReminderFieldProps): ReactElement {
  const { isDenied, requestAccess } = usePermission(useServices().notifications.permission);
  const { showActions } = useDialogs();
  const { openSheet } = useSheet();
  const clock = useSetting('clock');
  const selectedLeadMin = value === null ? null : getEffectiveLead(value, isAllDay);

  function formatLead(leadMin: number | null): string {
    return leadMin === null ? 'None' : formatReminderLead(leadMin, isAllDay, clock);
  }

  function selectLead(leadMin: number | null): void {
    onChange(leadMin);
    if (leadMin !== null) requestAccess();
  }

  function openCustomLead(): void {
    openSheet(
      <CustomLeadSheet
        initialLeadMin={selectedLeadMin}
        isAllDay={isAllDay}
        onSelect={selectLead}
      />,
    );
  }

  function openPresets(): void {
    const presets = isAllDay ? ALL_DAY_PRESETS : TIMED_PRESETS;
    const isCustom = !presets.includes(selectedLeadMin);
    showActions({
      title: 'Reminder',
      actions: [
        ...presets.map((leadMin) => ({
          label: formatLead(leadMin),
          isSelected: leadMin === selectedLeadMin,
          onPress: () => selectLead(leadMin),
        })),
        {
          label: 'Custom…',
          subtitle: isCustom ? formatLead(selectedLeadMin) : null,
          isSelected: isCustom,
          onPress: openCustomLead,
        },
      ],
    });
  }

  return (
    <View>
      <Row
        icon="notifications-none"
        title="Reminder"
        value={formatLead(value)}
        onPress={openPresets}
      />
      {value !== null && isDenied && (
        <View className="pb-3.5">
          <NotificationsDeniedNotice />
        </View>
      )}
    </View>
  );
}

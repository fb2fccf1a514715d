// TODO: implement.
export function formatReminderLead(_reminderLeadMin: number, _isAllDay: boolean): string {
  return '';
}

// TODO: implement.
export function createReminderFakes() {
  return {};
}

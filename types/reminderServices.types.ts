// TODO: implement.
export type ReminderServices = object;

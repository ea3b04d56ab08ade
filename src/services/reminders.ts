export type ReminderApi = object;

export function createReminderApi(_apiUrl: string): ReminderApi {
  return {};
}

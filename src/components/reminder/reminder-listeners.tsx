export function ReminderListeners(): null {
  return null;
}

export function ReminderSetupScreen() {
  return null;
}

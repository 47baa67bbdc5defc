export function NotificationSettingsCard() {
  return null;
}

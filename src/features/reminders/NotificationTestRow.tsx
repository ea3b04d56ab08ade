export function NotificationTestRow() {
  return null;
}

export function ServiceAlerts() {
  return null;
}

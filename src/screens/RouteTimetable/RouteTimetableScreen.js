export function RouteTimetableScreen() {
  return null;
}

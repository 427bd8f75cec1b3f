export function StopSearchScreen() {
  return null;
}

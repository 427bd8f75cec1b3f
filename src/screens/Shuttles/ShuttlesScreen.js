export function ShuttlesScreen() {
  return null;
}

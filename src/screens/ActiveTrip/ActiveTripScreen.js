export function ActiveTripScreen() {
  return null;
}

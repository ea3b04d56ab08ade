export function PickOnMapScreen() {
  return null;
}

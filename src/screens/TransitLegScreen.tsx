export function TransitLegScreen() {
  return null;
}

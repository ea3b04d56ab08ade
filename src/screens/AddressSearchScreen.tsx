export function AddressSearchScreen() {
  return null;
}

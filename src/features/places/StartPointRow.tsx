export function StartPointRow() {
  return null;
}
